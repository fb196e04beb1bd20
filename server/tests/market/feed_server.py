"""A loopback HTTP server whose responses each test sets."""

import json
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event


@dataclass
class FeedResponse:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    delay_seconds: float = 0
    byte_interval_seconds: float = 0


class FeedServer(ThreadingHTTPServer):
    request_queue_size = 128
    daemon_threads = False

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.request_paths = []
        self.request_headers = []
        self.request_received = Event()
        self.client_disconnected = Event()
        self.delays_cancelled = Event()

    def set_response(self, path, body=b"", **options):
        encoded_body = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.responses[path] = FeedResponse(encoded_body, **options)


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_paths.append(self.path)
        self.server.request_headers.append(self.headers)
        self.server.request_received.set()
        response = self.server.responses.get(self.path, FeedResponse(status=404))
        self.server.delays_cancelled.wait(response.delay_seconds)
        try:
            self.write_response(response)
        except ConnectionError:
            self.server.client_disconnected.set()

    def write_response(self, response):
        self.send_response(response.status)
        for name, value in {"Content-Length": len(response.body), **response.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        if not response.byte_interval_seconds:
            self.wfile.write(response.body)
            return
        for byte in response.body:
            self.wfile.write(bytes([byte]))
            self.server.delays_cancelled.wait(response.byte_interval_seconds)

    def log_message(self, *_):
        pass
