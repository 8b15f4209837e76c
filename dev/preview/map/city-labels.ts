// Approximate positions, after GeoNames (CC BY 4.0) and © OpenStreetMap contributors (ODbL).

type Label = [name: string, lat: number, lon: number];

/** Far enough apart to be read with the whole city in view. */
export const MAJOR_LABELS: Label[] = [
  ["Cissin", 12.3247, -1.5349],
  ["Dassasgo", 12.3825, -1.472],
  ["Gounghin", 12.3465, -1.5414],
  ["Kossodo", 12.4215, -1.4719],
  ["Nonsin", 12.3739, -1.5656],
  ["Ouaga 2000", 12.3154, -1.5089],
  ["Pissy", 12.3322, -1.565],
  ["Sanyiri", 12.3443, -1.4771],
  ["Somgandé", 12.4093, -1.5027],
  ["Tampouy", 12.4, -1.5709],
  ["Tanghin", 12.399, -1.5329],
];

export const MINOR_LABELS: Label[] = [
  ["1200 Logements", 12.3689, -1.4975],
  ["Aéroport", 12.3504, -1.5149],
  ["Bangré Wéogho", 12.397, -1.4909],
  ["Bendogo", 12.3951, -1.4543],
  ["Bilbalogho", 12.3626, -1.5285],
  ["Cité An II", 12.3449, -1.5242],
  ["Cité An III", 12.3757, -1.5329],
  ["Dapoya", 12.3776, -1.5239],
  ["Grand Marché", 12.3702, -1.5218],
  ["Hamdalaye", 12.3767, -1.5503],
  ["Kamsonghin", 12.3532, -1.5218],
  ["Kilwin", 12.3955, -1.5882],
  ["Koulouba", 12.3717, -1.5131],
  ["Larlé", 12.3742, -1.5419],
  ["Ouidi", 12.3793, -1.5403],
  ["Paspanga", 12.3779, -1.5163],
  ["Patte d’Oie", 12.3249, -1.5164],
  ["Quartiers Saints", 12.3596, -1.5234],
  ["Samandin", 12.3498, -1.5324],
  ["SIAO", 12.3505, -1.4903],
  ["Stade du 4-Août", 12.3687, -1.5535],
  ["Université", 12.3794, -1.4991],
  ["Wayalguin", 12.3996, -1.475],
  ["Wemtenga", 12.3706, -1.4892],
];
