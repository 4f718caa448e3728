export const library = '';
