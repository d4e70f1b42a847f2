from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port


class FakeSmtpServer:
    """A local SMTP server. Set `recipient_reply` or `data_reply` to refuse an email."""

    def __init__(self, port=None, **options):
        self.port = port or find_free_port()
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.controller = Controller(self, "127.0.0.1", self.port, ready_timeout=30, **options)

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_):
        self.controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply
