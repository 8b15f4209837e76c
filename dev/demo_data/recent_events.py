"""The events of the last hours, which determine what the map shows."""

from demo_data.events import Event, FaultEvent, InterventionEvent, WorkingEvent
from laafi.reports.models import FaultReason

HELD_COMMENT = "Prêt rapide sans garantie, réponse en 10 minutes. Écrivez-moi !"
FLAGGED_COMMENT = "Toujours en panne, cette banque se moque de ses clients."
HIDDEN_COMMENT = "Vends moto en bon état, prix à débattre."

RECENT_EVENTS_BY_ATM_NAME: dict[str, list[Event]] = {
    # ERROR
    "Ecobank Place de la Nation": [
        WorkingEvent(370, "Retrait réussi, sans attente."),
        FaultEvent(165, FaultReason.NO_CASH),
        FaultEvent(125, FaultReason.NO_CASH, "Le vigile dit de repasser plus tard."),
        FaultEvent(50, FaultReason.NO_CASH),
        FaultEvent(8, FaultReason.SCREEN_OFF, "Écran noir, « hors service » 😕"),
    ],
    "Ecobank Tampouy": [
        FaultEvent(75, FaultReason.CARD_RETAINED, "Ma carte est restée dedans."),
        FaultEvent(40, FaultReason.CARD_RETAINED),
    ],
    "BOA Cissin": [
        FaultEvent(95, FaultReason.NETWORK_ERROR, "Pas de connexion depuis un moment."),
        FaultEvent(30, FaultReason.NETWORK_ERROR, FLAGGED_COMMENT),
    ],
    "Coris SIAO": [FaultEvent(70, FaultReason.NO_CASH, "Plus de billets."), FaultEvent(22)],
    "UBA Wemtenga": [
        FaultEvent(110, FaultReason.SCREEN_OFF, "Coupure de courant dans le quartier."),
        FaultEvent(15, FaultReason.SCREEN_OFF),
    ],
    "Vista Gounghin": [FaultEvent(60, FaultReason.ACCESS_CLOSED, "Grille fermée."), FaultEvent(18)],
    # WARNING
    "BOA Cité An III": [FaultEvent(35, FaultReason.NO_CASH)],
    "BOA Kossodo Est": [FaultEvent(12, FaultReason.NETWORK_ERROR)],
    "BSIC Koulouba": [FaultEvent(25)],
    "Banque Atlantique Grand Marché": [
        FaultEvent(62, FaultReason.NETWORK_ERROR, "Transaction annulée deux fois de suite.")
    ],
    "Ecobank Patte d’Oie": [FaultEvent(45, FaultReason.NO_CASH, "Montant indisponible.")],
    "Ecobank Université": [FaultEvent(230, FaultReason.NETWORK_ERROR), FaultEvent(200)],
    "Société Générale Pissy": [FaultEvent(20, FaultReason.ACCESS_CLOSED)],
    # OK after an intervention
    "Ecobank Koulouba": [
        FaultEvent(260, FaultReason.NO_CASH, "Distributeur vide."),
        FaultEvent(215, FaultReason.NO_CASH),
        InterventionEvent(65),
    ],
    "UBA Pissy": [FaultEvent(300), FaultEvent(240, FaultReason.SCREEN_OFF), InterventionEvent(130)],
    # OK after decay
    "BCB Grand Marché": [FaultEvent(250, FaultReason.NETWORK_ERROR, "Très lent, puis erreur.")],
    # OK and confirmed
    "BOA Gounghin": [WorkingEvent(55, HELD_COMMENT)],
    "BOA Koulouba Nord": [WorkingEvent(28)],
    "Coris 1200 Logements": [WorkingEvent(85, "Billets de 5 000 et 10 000 disponibles.")],
    "Coris Quartiers Saints Ouest": [WorkingEvent(6, "Ça marche, trois personnes dans le rang.")],
    "Ecobank Ouaga 2000": [WorkingEvent(42, "Rapide, avec reçu.")],
    "Ecobank Sankariaré": [WorkingEvent(105)],
    "Orabank SIAO": [WorkingEvent(140, HIDDEN_COMMENT)],
    "Société Générale Grand Marché": [WorkingEvent(150), WorkingEvent(12, "Retrait effectué 👍")],
    "Vista Koulouba": [WorkingEvent(33)],
}
