interface CasMerge {
  from: string;
  into: string;
  reason: string;
}

/** Rows that the handbook files under another CAS number than the one in everyday use. */
export const CAS_MERGES: CasMerge[] = [
  { from: '7440-44-0', into: '7782-42-5', reason: 'Graphite is the standard form of carbon' },
  { from: '14808-60-7', into: '7631-86-9', reason: 'Quartz is the standard form of silica' },
  { from: '1317-80-2', into: '13463-67-7', reason: 'Rutile is the standard form of titania' },
  { from: '26655-34-5', into: '50-99-7', reason: 'Glucose crystallizes as the α anomer' },
  { from: '53188-23-1', into: '57-48-7', reason: 'Fructose crystallizes as the β anomer' },
  { from: '5965-66-2', into: '63-42-3', reason: 'Anhydrous lactose is mainly the β anomer' },
  { from: '22564-99-4', into: '78-70-6', reason: 'Two numbers for racemic linalool' },
  {
    from: '22083-74-5',
    into: '54-11-5',
    reason: 'The racemate is listed only under its German name',
  },
  { from: '104-55-2', into: '14371-10-9', reason: 'Cinnamaldehyde is the trans isomer' },
  {
    from: '107-01-7',
    into: '624-64-6',
    reason: "The unspecified 2-butene has the trans isomer's values",
  },
  { from: '16033-71-9', into: '75-56-9', reason: 'Two numbers for racemic propylene oxide' },
  { from: '598-82-3', into: '50-21-5', reason: 'Two numbers for racemic lactic acid' },
];
