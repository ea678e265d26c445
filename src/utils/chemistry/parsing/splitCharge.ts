interface ChargeSplit {
  /** The formula text before the charge. */
  atomsText: string;
  charge: number;
}

const CHARGE = String.raw`((?:[1-9]\d?)?[+-]|[+-][1-9]\d?|\++|-+)`;
const EXPLICIT_CHARGE = new RegExp(
  String.raw` *(?:${[
    String.raw`\^?[({[] *${CHARGE} *[)}\]]`, // Fe(3+), SO4{2-}
    String.raw`\^ *${CHARGE}`, // Fe^3+
    String.raw`([+-][1-9]|\+{2,}|-{2,})`, // Fe+3, Fe+++
    String.raw` ([1-9]?[+-])`, // SO4 2-
    String.raw`(?<=[^\d./])(1?[+-])`, // Na+, Na1+
    String.raw`(?<=^\[.*\])([1-9][+-])`, // [Cu(NH3)4]2+
  ].join('|')})$`,
);

function parseCharge(chargeText: string): number {
  const magnitude = Number(chargeText.replace(/\D/g, '')) || chargeText.length;
  return chargeText.includes('-') ? -magnitude : magnitude;
}

/** Returns null unless text ends with a charge that cannot be confused with a count. */
export function splitExplicitCharge(text: string): ChargeSplit | null {
  const match = EXPLICIT_CHARGE.exec(text);
  if (!match || match.index === 0) {
    return null;
  }
  return { atomsText: text.slice(0, match.index), charge: parseCharge(match.slice(1).join('')) };
}

/** "SO42-" gives SO42 with charge -1, then SO4 with charge -2. */
export function splitBareCharge(text: string): ChargeSplit[] {
  if (!/\d[+-]$/.test(text)) {
    return [];
  }
  const asCount = { atomsText: text.slice(0, -1), charge: parseCharge(text.slice(-1)) };
  const asCharge = { atomsText: text.slice(0, -2), charge: parseCharge(text.slice(-2)) };
  const isCountOnly = /(?:0|[./]\d|^\d)[+-]$/.test(text);
  return isCountOnly ? [asCount] : [asCount, asCharge];
}

/** "^2-" for -2, "^+" for 1 and "" for 0. */
export function formatCharge(charge: number): string {
  const magnitude = Math.abs(charge);
  return charge === 0 ? '' : `^${magnitude === 1 ? '' : magnitude}${charge > 0 ? '+' : '-'}`;
}
