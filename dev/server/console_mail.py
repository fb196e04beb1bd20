"""A stand-in for the SMTP server and its mail-to-SMS gateway."""

from collections import deque

import click
from flask import request
from flask_mail import Message

from repbook.clock import get_current_time

SMS_DOMAIN = "sms.example.com"
MAX_MESSAGE_COUNT = 500


class ConsoleMailServer:
    """Prints each message and keeps the most recent ones."""

    def __init__(self) -> None:
        self._messages: deque[dict[str, str]] = deque(maxlen=MAX_MESSAGE_COUNT)

    def send_message(self, message: Message) -> None:
        for recipient in map(str, message.recipients):
            channel = "SMS" if recipient.endswith(f"@{SMS_DOMAIN}") else "Mail"
            body = (message.body or "").strip()
            self._messages.appendleft(
                {
                    "channel": channel,
                    "recipient": recipient,
                    "subject": message.subject,
                    "body": body,
                    "sentAt": get_current_time().isoformat(),
                }
            )
            click.secho(f"{channel} to {recipient}: {body}", bold=channel == "SMS")

    def list_messages(self) -> dict[str, list[dict[str, str]]]:
        """Answer `GET /dev/messages`. `?recipient=` is an e-mail address or a phone number."""
        # An unescaped "+" in a query string arrives as a space.
        recipient = request.args.get("recipient", "").lstrip("+ ")
        messages = self._messages.copy()
        return {"items": [message for message in messages if recipient in message["recipient"]]}
