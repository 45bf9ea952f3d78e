import smtplib
import ssl
from unittest.mock import Mock, patch

import pytest
from tenacity import wait_none

from app.config import SmtpSettings
from app.mail import Mail, SmtpMailer, deliver_mail

MAIL = Mail("office@example.com", "Ihr Code für Tap70", "Grüße\n")

deliver_without_waiting = deliver_mail.retry_with(wait=wait_none())


def send_through_mock(class_name, **settings):
    """Return the mock of the smtplib class and the mock of its open connection."""
    mailer = SmtpMailer(
        SmtpSettings(mail_from="Tap70 <tap70@example.com>", smtp_host="smtp.invalid", **settings)
    )
    with patch.object(smtplib, class_name, autospec=True) as smtp_class:
        mailer.send_mail(MAIL)
    return smtp_class, smtp_class.return_value.__enter__.return_value


def get_called_methods(smtp):
    return [name for name, _, _ in smtp.method_calls]


def test_message_has_the_sender_recipient_subject_and_body():
    _, smtp = send_through_mock("SMTP")

    [message] = smtp.send_message.call_args.args
    assert message["From"] == "Tap70 <tap70@example.com>"
    assert Mail(message["To"], message["Subject"], message.get_content()) == MAIL


def test_starttls_precedes_the_login_and_verifies_the_certificate():
    _, smtp = send_through_mock("SMTP", smtp_username="tap70", smtp_password="secret")

    assert get_called_methods(smtp) == ["starttls", "login", "send_message"]
    assert smtp.starttls.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED
    smtp.login.assert_called_once_with("tap70", "secret")


def test_implicit_tls_verifies_the_certificate():
    smtp_class, smtp = send_through_mock("SMTP_SSL", smtp_security="tls", smtp_port=465)

    assert smtp_class.call_args.args == ("smtp.invalid", 465)
    assert smtp_class.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED
    assert get_called_methods(smtp) == ["send_message"]


def test_local_relay_needs_neither_tls_nor_a_login():
    _, smtp = send_through_mock("SMTP", smtp_security="none")

    assert get_called_methods(smtp) == ["send_message"]


def test_delivery_is_retried_until_it_succeeds():
    mailer = Mock()
    mailer.send_mail.side_effect = [ConnectionRefusedError, smtplib.SMTPServerDisconnected, None]

    deliver_without_waiting(mailer, MAIL)

    assert mailer.send_mail.call_count == 3


def test_delivery_stops_after_five_attempts():
    mailer = Mock()
    mailer.send_mail.side_effect = ConnectionRefusedError

    with pytest.raises(ConnectionRefusedError):
        deliver_without_waiting(mailer, MAIL)

    assert mailer.send_mail.call_count == 5
