import re

from rest_framework.test import APIClient

NEW_PASSWORD = "neem-leaf-77"
INVALID_CODE_BODY = {"code": "invalid", "fieldErrors": {"code": ["invalid"]}}


def redeem_code(identifier, code, password=NEW_PASSWORD):
    return APIClient().post("/auth/redeem-code", {"identifier": identifier, "code": code, "password": password})


def accept_invitation(invitation, **options):
    return redeem_code(invitation["user"]["phone"], invitation["code"], **options)


def request_reset_code(client, identifier):
    return client.post("/auth/forgot-password", {"identifier": identifier})


def issue_reset_code(admin_client, user):
    return admin_client.post(f"/users/{user.id}/reset-code").json()["code"]


def log_in(identifier, password):
    return APIClient().post("/auth/login", {"identifier": identifier, "password": password})


def is_signed_in(client):
    return client.get("/sync/pull").status_code == 200


def extract_code(mail):
    return re.search(r"^ +(\d{4} \d{4})$", mail.body, re.MULTILINE)[1].replace(" ", "")


def build_details(user, **overrides):
    return {
        "name": user.name,
        "phone": user.phone,
        "email": user.email,
        "role": user.role,
        "regionId": str(user.region_id),
        "centreIds": [str(centre_id) for centre_id in user.assigned_centre_ids],
        **overrides,
    }
