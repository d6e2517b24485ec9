"""A loopback server that speaks only HTTP/2, as APNs does."""

import asyncio
import os
from contextlib import asynccontextmanager

import h2.config
import h2.connection
import h2.events
import httpx


class Http2Protocol(asyncio.Protocol):
    def __init__(self, handle_request):
        self._handle_request = handle_request
        self._connection = h2.connection.H2Connection(
            h2.config.H2Configuration(client_side=False, header_encoding="utf-8")
        )
        self._headers = {}
        self._bodies = {}

    def connection_made(self, transport):
        self._transport = transport
        self._connection.initiate_connection()

    def data_received(self, data):
        for event in self._connection.receive_data(data):
            if isinstance(event, h2.events.RequestReceived):
                self._headers[event.stream_id] = dict(event.headers)
                self._bodies[event.stream_id] = b""
            elif isinstance(event, h2.events.DataReceived):
                self._bodies[event.stream_id] += event.data
                self._connection.acknowledge_received_data(len(event.data), event.stream_id)
            elif isinstance(event, h2.events.StreamEnded):
                self._respond(event.stream_id)
        self._transport.write(self._connection.data_to_send())

    def _respond(self, stream_id):
        headers = self._headers.pop(stream_id)
        url = f"http://{headers[':authority']}{headers[':path']}"
        request = httpx.Request(
            headers[":method"], url, headers=headers, content=self._bodies.pop(stream_id)
        )
        response = self._handle_request(request)
        status = (":status", str(response.status_code))
        self._connection.send_headers(stream_id, [status, *response.headers.items()])
        self._connection.send_data(stream_id, response.content, end_stream=True)


@asynccontextmanager
async def serve_http2(handle_request):
    """Yields the base URL. `handle_request` maps an httpx.Request to an httpx.Response."""
    port = int(os.environ.get("TEST_GATEWAY_PORT", 0))
    server = await asyncio.get_running_loop().create_server(
        lambda: Http2Protocol(handle_request), "127.0.0.1", port
    )
    try:
        yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    finally:
        server.close()
