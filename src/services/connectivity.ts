export interface Connectivity {}
