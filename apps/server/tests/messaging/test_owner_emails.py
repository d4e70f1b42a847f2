from datetime import timedelta

import pytest

from tests.factories.messages import contact_owner
from trotback.clock import get_current_time
from trotback.notifications.email_delivery import deliver_pending_emails


def test_email_names_pet_without_message_text(client, pet, sent_mails):
    contact_owner(client, pet.tag.code, body="Marker", senderName="Marker")

    deliver_pending_emails()

    assert [mail.subject for mail in sent_mails] == ["New message about Biscuit"]
    assert "Marker" not in repr(sent_mails)


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(59, 1), (61, 2)])
def test_thread_sends_one_email_per_hour(
    client, pet, sent_mails, time_machine, delay_minutes, expected_count
):
    contact_owner(client, pet.tag.code)
    time_machine.move_to(get_current_time() + timedelta(minutes=delay_minutes))
    contact_owner(client, pet.tag.code)

    deliver_pending_emails()

    assert len(sent_mails) == expected_count


def test_each_thread_sends_its_own_email(client, pet, sent_mails):
    contact_owner(client, pet.tag.code, "a" * 43)
    contact_owner(client, pet.tag.code, "b" * 43)

    deliver_pending_emails()

    assert len(sent_mails) == 2
