import type { Database } from '@/database/database';
import type { Random } from './random';

export function insertSampleEarnings(_database: Database, _random: Random, _timestampsMs: number[]): void {}

export function insertSampleExpenses(_database: Database, _random: Random, _timestampsMs: number[]): void {}
