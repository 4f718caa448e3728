export const geoPdfs = '';
