from django.contrib.auth.forms import SetPasswordForm
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.debug import sensitive_post_parameters

from laafi.accounts.models import Language
from laafi.accounts.password_links import find_link_user
from laafi.accounts.services import change_password


@sensitive_post_parameters()
def render_password_page(request: HttpRequest) -> HttpResponse:
    """The page that an invitation or reset link opens. Only a valid POST consumes the link."""
    language = Language.ENGLISH if request.GET.get("lang") == Language.ENGLISH else Language.FRENCH
    template_name = f"accounts/password_page.{language}.html"
    user = find_link_user(user_id=request.GET.get("user", ""), token=request.GET.get("token", ""))
    if user is None:
        return render(request, template_name, {"step": "invalid_link"}, status=410)

    form = SetPasswordForm(user, request.POST if request.method == "POST" else None)
    # Labels and validator messages come from the catalogues that ship with Django.
    with translation.override(language):
        if not form.is_valid():
            return render(request, template_name, {"step": "form", "form": form})
    change_password(user=user, password=form.cleaned_data["new_password1"])
    return render(request, template_name, {"step": "done"})
