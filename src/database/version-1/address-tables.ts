export const ADDRESS_TABLES = `

`;
