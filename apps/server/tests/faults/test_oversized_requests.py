import re
import select
import socket
import sys
from contextlib import suppress
from http.client import HTTPResponse
from pathlib import Path
from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.photos import encode_image

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Peak memory is read from /proc")

MEBIBYTE = 1024 * 1024
BODY_MEBIBYTES = 512
MAX_MEMORY_GROWTH_BYTES = 64 * MEBIBYTE
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


def read_peak_memory_bytes(process):
    status = Path(f"/proc/{process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) * 1024


def encode_chunk(content):
    return b"%x\r\n%b\r\n" % (len(content), content)


def post_unfinished_body(port, path, headers, prefix):
    """Send `prefix` and padding until the server answers, and return the status.

    The body never ends, so a server that waits for all of it fails with a timeout.
    """
    encode = encode_chunk if "Transfer-Encoding" in headers else bytes
    header_text = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    with socket.create_connection(("127.0.0.1", port), timeout=30) as connection:
        connection.sendall(f"POST {path} HTTP/1.1\r\nHost: localhost\r\n{header_text}\r\n".encode())
        with suppress(ConnectionError):
            connection.sendall(encode(prefix))
            for _ in range(BODY_MEBIBYTES - 1):
                if select.select([connection], [], [], 0)[0]:
                    break
                connection.sendall(encode(b" " * MEBIBYTE))
        with HTTPResponse(connection) as response:
            response.begin()
            return response.status


@pytest.mark.parametrize(
    "length_header",
    [{"Content-Length": BODY_MEBIBYTES * MEBIBYTE}, {"Transfer-Encoding": "chunked"}],
    ids=["content_length", "chunked"],
)
def test_oversized_body_is_refused_before_its_end(deployment, workload, length_header):
    requests = [
        ("/auth/request-code", "application/json", b'{"email": "ana@example.com"}'),
        (f"/t/{workload.pet['tag']['code']}", "application/x-www-form-urlencoded", b"body=Hello"),
        (workload.photos_path, "multipart/form-data; boundary=b", FILE_PART_HEADER),
    ]
    headers = workload.headers | length_header
    process = deployment.get_web_process()
    initial_peak_bytes = read_peak_memory_bytes(process)

    statuses = [
        post_unfinished_body(deployment.port, path, headers | {"Content-Type": media_type}, prefix)
        for path, media_type, prefix in requests
    ]

    assert statuses == [413, 413, 413]
    assert read_peak_memory_bytes(process) - initial_peak_bytes < MAX_MEMORY_GROWTH_BYTES


def test_oversized_image_is_refused_without_decoding(deployment, workload):
    content = encode_image(Image.new("1", (15_000, 15_000)), "PNG")
    process = deployment.get_web_process()
    initial_peak_bytes = read_peak_memory_bytes(process)

    response = workload.upload_photo(str(uuid4()), content)

    assert response.json()["code"] == "image_pixel_count"
    assert read_peak_memory_bytes(process) - initial_peak_bytes < MAX_MEMORY_GROWTH_BYTES
