export const fileUri = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
