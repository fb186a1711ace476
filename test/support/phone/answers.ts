export function failWith(status, headers = {}) {
  const error = { code: 'failed', message: `Failed with ${status}` };
  return (_request, response) => response.status(status).set(headers).json({ error });
}

export function replyWith(body) {
  return (_request, response) => response.json(body);
}

export function dropConnection(request) {
  request.socket.destroy();
}

/** The server does the work, but its reply never arrives. */
export function loseReply(request, response, next) {
  response.end = () => request.socket.destroy();
  next();
}

/** Keeps each request waiting. The function that it returns lets them through. */
export function holdReplies(api, call) {
  const waiting = [];
  api.answer(call, (_request, _response, next) => waiting.push(next));
  return () => {
    api.restore(call);
    waiting.forEach((next) => next());
  };
}
