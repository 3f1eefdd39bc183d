import { runKotlin } from './kotlin';

process.stdout.write(runKotlin('app.worthmile.offerreader.testing.TestRunnerKt'));
