from django.utils import timezone

from administration.codes import IssuedCode, format_code


def describe_code(issued_code: IssuedCode) -> str:
    link_label = "Forgot password?" if issued_code.user.has_usable_password() else "I have an invitation code"
    return (
        f"Code: {format_code(issued_code.code)}\n"
        f"Valid until: {timezone.localtime(issued_code.expires_at):%Y-%m-%d %H:%M %Z}\n"
        f'In the app, tap "{link_label}" and enter the phone number and this code.'
    )
