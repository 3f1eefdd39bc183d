export const BACKUP_TABLES = `
CREATE TABLE stagedSettings (json TEXT NOT NULL) STRICT;
`;
