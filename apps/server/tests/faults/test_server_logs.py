import json
import socket

MARKER = "7K3MQ9XW2B"
MALFORMED_REQUESTS = [
    f"GET /t/{MARKER}\r\n\r\n",
    f"GET /t/ {MARKER} HTTP/1.1\r\n\r\n",
    f"GET / HTTP/1.1\r\nAuthorization Bearer {MARKER}\r\n\r\n",
    f"GET /socket.io/?EIO=4&transport=websocket&sid={MARKER} HTTP/1.1\r\nHost: a\r\n\r\n",
    f"GET /socket.io/?EIO=4&transport=websocket&t={MARKER} HTTP/1.1\r\nHost: a\r\n"
    "Connection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    f"POST /auth/verify?t={MARKER} HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\n"
    f"Transfer-Encoding: chunked\r\n\r\n{MARKER}\r\n\r\n",
]


def test_malformed_requests_are_logged_as_json_without_their_content(capfd, stopped_deployment):
    # capfd captures only the processes that start within the test.
    server = stopped_deployment.start_server("--workers=1")
    address = ("127.0.0.1", stopped_deployment.port)
    for request in MALFORMED_REQUESTS:
        with socket.create_connection(address, timeout=30) as connection:
            connection.sendall(request.encode())
            connection.recv(4096)
    server.terminate()
    server.wait()

    output = "".join(capfd.readouterr())

    assert MARKER not in output
    assert "Invalid request" in [json.loads(line)["message"] for line in output.splitlines()]
