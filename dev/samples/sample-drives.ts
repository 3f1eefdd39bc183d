import type { Database } from '@/database/database';
import type { Random } from './random';

export function insertSampleDrives(_database: Database, _random: Random, _timestampsMs: number[]): void {}
