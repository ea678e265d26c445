/** Common slips that affect the whole text, each as a pattern and its replacement. */
const RESPELLINGS: [RegExp, string][] = [
  [/([CAT])[I1](?![a-z.])/g, '$1l'], // HCI, A12O3
  [/\([I1]\)(?= *(?:[+=→-]|$))/g, '(l)'], // H2O(I)
  [/\((graphite|diamond|rhombic|monoclinic|white|red|black|gr[ae]y)\)/g, '(s, $1)'], // C(diamond)
  [/(^|[^\d.,/][1-9]?)0(?![.,]\d)/g, '$1O'], // 20H-, P205
  [/_\{(\d+)\}|_(\d)/g, '$1$2'], // H_2O, H_{2}O
  [/([A-Za-z)\]]) (\d+)(?: (?=[A-Z(]))?/g, '$1$2'], // H 2 O
  [/ ([+-])(?= *(?:[+=→]|-+>|\(|$))/g, '$1'], // Na + + Cl -
  [/(\S)\+ (?=[\dA-Z([])/g, '$1+ + '], // Ag+ Cl-
  [/([A-Za-z\d)\]])->/g, '$1- ->'], // Cl->AgCl
  [/ +(?:and|plus|&) +|, +/g, ' + '],
  [/ +(?:yields?|gives?|forms?|produces?|makes?|to|-+) +/g, ' → '],
  [
    /-+ *[([]?[A-Za-zΔ][^+>→]*?[)\]]? *-+>|(?:-+>|→) *(?:Δ|\([a-zΔ][^()]*\)|\([^()]*\) |\[[^[\]]*\] )/g,
    '→ ',
  ], // --heat-->
  [/ +(?:gas|metal|solution|vapou?r)\b/g, ''], // oxygen gas
  [/[ ,;(]*(?:Δ ?H.*|[+-]? *[\d.,]+ *k?(?:J|cal)\b.*)$/g, ''], // ΔH = -286 kJ
  [/^[^:]*: */g, ''], // Balance this: …
];

/** The distinct texts that one kind of slip would explain. */
export function findRespellings(text: string): string[] {
  return RESPELLINGS.map(([pattern, replacement]) => text.replace(pattern, replacement)).filter(
    respelling => respelling !== text,
  );
}
