function createFakeSocket(url) {
  const socket = {
    url,
    sentMessages: [],
    isClosed: false,
    send: (text) => void socket.sentMessages.push(JSON.parse(text)),
    close() {
      socket.isClosed = true;
    },
    acceptConnection: () => socket.onopen?.(),
    deliverMessage: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
    dropConnection: (code = 1006) => socket.onclose?.({ code }),
  };
  return socket;
}

/** `sockets` lists every socket that the app opened. One stays connecting until the test plays the server's part. */
export function createFakeWebSockets() {
  const sockets = [];
  return {
    sockets,
    open(url) {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1);
    },
  };
}
