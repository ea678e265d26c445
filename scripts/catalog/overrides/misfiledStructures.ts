/** CAS numbers whose identity row is another compound than the handbook's, with what it shows. */
export const MISFILED_STRUCTURES = new Map(
  Object.entries({
    '93-39-0': 'a steroid for a coumarin glucoside',
    '123-88-6': 'a mercury compound for triadimenol',
    '134-55-4': 'camphanic acid for phenyl acetylsalicylate',
    '135-44-4': 'the free base for its mesylate',
    '137-16-6': 'a hydrate for the anhydrous salt',
    '517-97-5': 'a chlorinated guanidine for an alkaloid',
    '524-36-7': 'the free base for its dihydrochloride',
    '643-22-1': 'the free base for its stearate',
    '753-59-3': 'trimethyldifluorophosphorane for methyldifluorophosphine',
    '5798-94-7': 'the sodium salt for its acid',
  }),
);
