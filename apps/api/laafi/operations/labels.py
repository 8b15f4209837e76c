"""Names that staff read in exports and mails. They match the app's."""

from laafi.accounts.models import Language
from laafi.reports.models import FaultReason

FAULT_REASON_LABELS: dict[str, dict[str, str]] = {
    Language.FRENCH: {
        FaultReason.NO_CASH: "Plus de billets",
        FaultReason.NETWORK_ERROR: "Problème de réseau",
        FaultReason.SCREEN_OFF: "Écran éteint",
        FaultReason.CARD_RETAINED: "Carte avalée",
        FaultReason.ACCESS_CLOSED: "Accès fermé",
    },
    Language.ENGLISH: {
        FaultReason.NO_CASH: "No cash",
        FaultReason.NETWORK_ERROR: "Network error",
        FaultReason.SCREEN_OFF: "Screen off",
        FaultReason.CARD_RETAINED: "Card retained",
        FaultReason.ACCESS_CLOSED: "Access closed",
    },
}
