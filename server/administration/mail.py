"""The e-mails that carry a code. The server does not know a user's language, so each is in English and Hindi."""

from django.core.mail import EmailMessage
from django.utils import timezone

from administration.codes import format_code
from administration.models import AccessCode, CodePurpose

INVITATION_SUBJECT = "Your Bagiya invitation / बगिया का आमंत्रण"
INVITATION_BODY = """\
Namaste {name},

You are invited to Bagiya. Open the app, tap "I have an invitation code", and enter this e-mail address and the code:

    {code}

The code works once, until {expiry} (India time). Do not give it to anyone.

नमस्ते {name},

आपको बगिया में आमंत्रित किया गया है। ऐप खोलें, "मेरे पास आमंत्रण कोड है" दबाएं, फिर यह ई-मेल पता और यह कोड लिखें:

    {code}

यह कोड {expiry} (भारतीय समय) तक एक बार चलेगा। इसे किसी को न बताएं।
"""

RESET_SUBJECT = "Your Bagiya password code / बगिया का पासवर्ड कोड"
RESET_BODY = """\
Namaste {name},

To choose a new Bagiya password, open the app, tap "Forgot password?", and enter this e-mail address and the code:

    {code}

The code works once, until {expiry} (India time). Do not give it to anyone.
If you did not ask for it, do nothing: your password stays the same.

नमस्ते {name},

बगिया का नया पासवर्ड चुनने के लिए ऐप खोलें, "पासवर्ड भूल गए?" दबाएं, फिर यह ई-मेल पता और यह कोड लिखें:

    {code}

यह कोड {expiry} (भारतीय समय) तक एक बार चलेगा। इसे किसी को न बताएं।
अगर आपने यह कोड नहीं मांगा था तो कुछ न करें: आपका पासवर्ड वही रहेगा।
"""


def build_code_mail(access_code: AccessCode, code: str) -> EmailMessage:
    is_invitation = access_code.purpose == CodePurpose.INVITATION
    subject, body = (INVITATION_SUBJECT, INVITATION_BODY) if is_invitation else (RESET_SUBJECT, RESET_BODY)
    expiry = f"{timezone.localtime(access_code.expires_at):%d/%m/%Y %H:%M}"
    user = access_code.user
    text = body.format(name=user.name, code=format_code(code), expiry=expiry)
    return EmailMessage(subject, text, to=[user.email] if user.email else [])
