import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import type { StepProps } from '@/features/onboarding/components/StepLayout';
import { StepProgress } from '@/features/onboarding/components/StepProgress';
import { finishOnboarding } from '@/features/onboarding/finish-onboarding';
import {
  ONBOARDING_STEPS,
  selectOnboardingStep,
  setOnboardingStep,
  type OnboardingStep,
} from '@/features/onboarding/onboarding-slice';
import { LanguageStep } from '@/features/onboarding/steps/LanguageStep';
import { LocationStep } from '@/features/onboarding/steps/LocationStep';
import { NotificationsStep } from '@/features/onboarding/steps/NotificationsStep';
import { OfferReadingStep } from '@/features/onboarding/steps/OfferReadingStep';
import { TargetsStep } from '@/features/onboarding/steps/TargetsStep';
import { VehicleStep } from '@/features/onboarding/steps/VehicleStep';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';
import { createNavigationTheme, createStackOptions } from './navigation-theme';

const STEP_COMPONENTS: Record<OnboardingStep, ComponentType<StepProps>> = {
  language: LanguageStep,
  vehicle: VehicleStep,
  location: LocationStep,
  notifications: NotificationsStep,
  offerReading: OfferReadingStep,
  targets: TargetsStep,
};

const Stack = createNativeStackNavigator<Record<OnboardingStep, undefined>>();

/** Each step is a stack screen, so Back works. The stack is rebuilt up to the stored step after a restart. */
export function OnboardingNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const { offerReader } = useServices();
  const steps = ONBOARDING_STEPS.filter((step) => step !== 'offerReading' || offerReader !== null);
  const storedIndex = Math.max(0, steps.indexOf(useAppSelector(selectOnboardingStep)));

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      initialState={{ routes: steps.slice(0, storedIndex + 1).map((name) => ({ name })) }}
    >
      <Stack.Navigator screenOptions={{ ...createStackOptions(theme), title: t('common.appName') }}>
        {steps.map((step, index) => {
          const Step = STEP_COMPONENTS[step];
          const Guard = index > 0 ? DoubleTapGuard : View;
          const nextStep = steps[index + 1];
          return (
            <Stack.Screen
              key={step}
              name={step}
              options={{ headerTitle: () => <StepProgress stepIndex={index} stepCount={steps.length} /> }}
              listeners={{ focus: () => dispatch(setOnboardingStep(step)) }}
            >
              {({ navigation }) => (
                <Guard style={styles.step}>
                  <Step
                    onDone={() => (nextStep ? navigation.navigate(nextStep) : dispatch(finishOnboarding()))}
                  />
                </Guard>
              )}
            </Stack.Screen>
          );
        })}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
