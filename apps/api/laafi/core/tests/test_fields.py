import pytest
from rest_framework.exceptions import ValidationError

from laafi.core.fields import FiniteFloatField


@pytest.mark.parametrize("value", ["NaN", "Infinity", "-inf", float("nan"), 10**400, True])
def test_finite_float_refuses(value):
    with pytest.raises(ValidationError):
        FiniteFloatField().run_validation(value)


def test_finite_float_accepts_a_negative_number():
    assert FiniteFloatField().run_validation(-1.5197) == -1.5197
