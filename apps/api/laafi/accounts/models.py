import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models, transaction
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from laafi.banks.models import Bank
from laafi.core.models import UUIDModel


class Role(models.TextChoices):
    PUBLIC = "public"
    OPERATOR = "operator"
    ADMIN = "admin"


STAFF_ROLES = [Role.OPERATOR.value, Role.ADMIN.value]


class Language(models.TextChoices):
    FRENCH = "fr"
    ENGLISH = "en"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    @transaction.atomic
    def create_user(
        self,
        *,
        email: str,
        password: str | None,
        role: Role,
        bank: Bank | None = None,
        language: Language = Language.FRENCH,
    ) -> "User":
        """Create a staff account and its Profile. `password=None` sets an unusable password."""
        user = self.model(email=self.normalize_email(email), language=language)
        user.set_password(password)
        user.save()
        Profile.objects.create(account=user, role=role, bank=bank)
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email=email, password=password, role=Role.ADMIN)


class User(UUIDModel, AbstractBaseUser):
    """A staff account. Its role and bank are on `profile`."""

    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.FRENCH)
    outage_alerts_enabled = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(Lower("email"), name="user_email_unique_ignoring_case")
        ]

    @property
    def invitation_pending(self) -> bool:
        return self.profile.role == Role.OPERATOR and not self.has_usable_password()


class Profile(models.Model):
    """A device, whose `user_id` is its device id, or the role of a staff `account`.

    A staff profile's `user_id` is random and never exposed, so no device header can select it.
    """

    user_id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.OneToOneField(User, models.CASCADE, null=True, related_name="profile")
    role = models.CharField(max_length=8, choices=Role, default=Role.PUBLIC)
    bank = models.ForeignKey(Bank, models.PROTECT, null=True, related_name="profiles")
    last_report_at = models.DateTimeField(null=True)
    blocked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="profile_role_matches_account_and_bank",
                condition=Q(role=Role.PUBLIC, account__isnull=True, bank__isnull=True)
                | Q(role=Role.OPERATOR, account__isnull=False, bank__isnull=False)
                | Q(role=Role.ADMIN, account__isnull=False, bank__isnull=True),
            )
        ]
