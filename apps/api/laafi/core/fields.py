import math

from rest_framework import serializers
from rest_framework.fields import empty


class FiniteFloatField(serializers.FloatField):
    """A float that is not NaN or infinite. NaN passes `min_value` and `max_value`."""

    def to_internal_value(self, data: float | str) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class OptionalTextField(serializers.CharField):
    """Trimmed user text in which blank means null. CharField refuses NUL and lone surrogates."""

    def __init__(self, *, max_length: int) -> None:
        super().__init__(max_length=max_length, required=False, allow_null=True, allow_blank=True)

    def run_validation(self, data: object = empty) -> str | None:
        text: str | None = super().run_validation(data)
        return text or None
