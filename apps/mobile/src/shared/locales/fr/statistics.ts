export const statistics = {
  title: "Statistiques",
  period: "{{days}} jours",
  percent: "{{value}} %",
  availability: "du temps sans panne signalée",
  outages_one: "panne",
  outages_other: "pannes",
  medianServicing: "délai médian de réparation",
  noServicing: "aucune panne marquée réparée",
  source_one:
    "D’après les signalements du public sur {{count}} GAB. Une panne non signalée n’y figure pas.",
  source_other:
    "D’après les signalements du public sur {{count}} GAB. Une panne non signalée n’y figure pas.",
  chart: {
    title: "Temps sans panne, par jour",
    description: "Courbe du temps sans panne signalée, par jour. {{summary}}",
    lowestDay: "Au plus bas le {{date}} : {{percent}}",
    noOutage: "Aucune panne sur la période",
    showValues: "Voir les valeurs",
  },
  worstAtms: "GAB les plus touchés",
  outageTotal_one: "{{count}} panne de {{duration}}",
  outageTotal_other: "{{count}} pannes, {{duration}} au total",
  faultReasons: "Motifs signalés",
  noReason: "Motif non précisé",
  export: {
    action: "Exporter les signalements",
    fileName: "signalements-{{bank}}-{{date}}.csv",
  },
};
