import { createServer } from 'node:http'

/** Starts a loopback server on a free port and returns { url, close }. */
export async function startServer(handleRequest) {
  const server = createServer(handleRequest)
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.closeAllConnections()
      return new Promise(resolve => server.close(resolve))
    },
  }
}
