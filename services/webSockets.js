export const webSockets = { open: (url) => new WebSocket(url) };
