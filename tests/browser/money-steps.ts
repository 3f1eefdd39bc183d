import type { Locator } from '@playwright/test';

/** Drags `row` to the left by `distance` points and keeps the button down. */
export async function dragRowLeft(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10 - distance, y + height / 2, { steps: 12 });
}
