from dataclasses import replace
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session_id
from accounts.models import User
from accounts.serializers import UserSerializer
from administration import users
from administration.codes import IssuedCode
from administration.invitations import UserDetails
from administration.serializers import IssuedCodeSerializer, UserDetailsSerializer
from centres.scope import get_scope
from centres.selectors import select_user_directory
from core.serializers import describe_errors

# 404 answers a user_id that is not a UUID. An unknown user gets 403, like one out of scope.
ERROR_RESPONSES = describe_errors(401, 403, 404, 409)
USER_RESPONSES = {200: UserSerializer, **ERROR_RESPONSES}
CODE_RESPONSES = {201: IssuedCodeSerializer, **ERROR_RESPONSES}


class IsAdministrator(IsAuthenticated):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return super().has_permission(request, view) and get_scope(request).is_admin


class AdministratorView(APIView):
    permission_classes = [IsAdministrator]

    @property
    def admin(self) -> User:
        return get_scope(self.request).user

    def parse_details(self) -> UserDetails:
        serializer = UserDetailsSerializer(data=self.request.data)
        serializer.is_valid(raise_exception=True)
        return UserDetails(**serializer.validated_data)

    def get_directory_user(self, user_id: UUID) -> User:
        return select_user_directory(get_scope(self.request)).get(id=user_id)

    def build_user_response(self, user_id: UUID) -> Response:
        return Response(UserSerializer(self.get_directory_user(user_id)).data)

    def build_code_response(self, issued_code: IssuedCode) -> Response:
        serializer = IssuedCodeSerializer(replace(issued_code, user=self.get_directory_user(issued_code.user.id)))
        return Response(serializer.data, status.HTTP_201_CREATED)


class UserListView(AdministratorView):
    @extend_schema(
        operation_id="inviteUser",
        request=UserDetailsSerializer,
        responses={201: IssuedCodeSerializer, **describe_errors(400, 401, 403, 413)},
    )
    def post(self, request: Request) -> Response:
        """Create a user without a password, and mail her the invitation code if she has an e-mail address."""
        return self.build_code_response(users.invite_user(self.admin, self.parse_details()))


class UserView(AdministratorView):
    @extend_schema(
        operation_id="updateUser",
        request=UserDetailsSerializer,
        responses={**USER_RESPONSES, **describe_errors(400, 413)},
    )
    def put(self, request: Request, user_id: UUID) -> Response:
        """Replace the user's details and assignment. A new phone number or e-mail address revokes her codes."""
        users.update_user(self.admin, user_id, self.parse_details())
        return self.build_user_response(user_id)


class DeactivationView(AdministratorView):
    @extend_schema(operation_id="deactivateUser", request=None, responses=USER_RESPONSES)
    def post(self, request: Request, user_id: UUID) -> Response:
        """Refuse the user's sign-ins, and revoke her sessions and codes."""
        users.deactivate_user(self.admin, user_id)
        return self.build_user_response(user_id)

    @extend_schema(operation_id="reactivateUser", request=None, responses=USER_RESPONSES)
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Allow the user to sign in again with her password."""
        users.reactivate_user(self.admin, user_id)
        return self.build_user_response(user_id)


class InvitationView(AdministratorView):
    @extend_schema(operation_id="resendInvitation", request=None, responses=CODE_RESPONSES)
    def post(self, request: Request, user_id: UUID) -> Response:
        """Replace the invitation code of a user who has no password yet."""
        return self.build_code_response(users.resend_invitation(self.admin, user_id))

    @extend_schema(operation_id="revokeInvitation", request=None, responses=USER_RESPONSES)
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Revoke the invitation code. The user stays, and can be invited again."""
        users.revoke_invitation(self.admin, user_id)
        return self.build_user_response(user_id)


class ResetCodeView(AdministratorView):
    @extend_schema(operation_id="issueResetCode", request=None, responses=CODE_RESPONSES)
    def post(self, request: Request, user_id: UUID) -> Response:
        """Issue a code for a new password. The current password works until the code is redeemed."""
        return self.build_code_response(users.issue_reset_code(self.admin, user_id))


class SessionListView(AdministratorView):
    @extend_schema(operation_id="signOutUser", request=None, responses={204: None, **describe_errors(401, 403, 404)})
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Revoke the user's device sessions, except the one that makes this request."""
        users.sign_out_user(self.admin, user_id, get_session_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
