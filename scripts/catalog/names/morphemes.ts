/** The parts that systematic and traditional organic names are built from. */
export const MORPHEMES = `
  mono di tri tetra tetr penta hexa hepta octa nona deca bis tris tetrakis bi ter per hemi
  meth eth prop but pent hex hept oct non dec undec dodec tridec cos icos eicos docos tricos cont
  tetrac pentac hexac heptac octac nonac tria iso neo sec tert cyclo spiro nor homo cis trans meso
  endo exo ortho meta para alpha beta gamma delta omega dl
  ane ene yne an en yn adi atri yl ylidene ylene ylidyne ol ole al ale one on oic ic ate oate ite
  ide ine in ium oyl ose itol ino ido amido ato ox oxy oxo oxa aza thia epoxy peroxy hydro hydr
  hydroxy deoxy anhydro acid alcohol ether ester ketone keto aldehyde anhydride glycol salt oxide
  hydrate acetal lactone lactam oxime carbinol mercaptan mercapto
  fluoro chloro bromo iodo fluor chlor brom iod nitro nitroso nitr nitrile onitrile cyano cyan
  amino amine amide amid imino imine imide imid azo azido azide diazo hydraz hydrazino ammonium
  anilide anilino aniline urea ureido guanid carbam carbo carb carbon carboxy carbox carbonyl
  thio thi thiol thione sulf sulfo sulfon sulfin sulfanyl sulfoxide phosph phospho phosphor
  phosphon sil silox bor boron stann germ ars selen seleno sodium potassium lithium calcium tin
  form formo acet aceto propion propio butyr butyro valer valero capro capr capryl laur myrist
  palmit stear ole linole acryl acrylo methacryl croton oxal malon malono succin glutar adip pimel
  suber azela sebac male fumar lact mal tartr tartar citr pyruv glyc glycer glycero glyox mandel
  cinnam pival vinyl allyl propargyl amyl cetyl mesit cum cym styr glycid
  benz benzo benzal benzhydr phen pheno tolu tolyl tol xyl cres anis phenet salicyl phthal phthalo
  tere naphth naphtho naphthal anthr anthra anthrac phenanthr fluoren inden indan pyren chrys stilb
  quinon quino quin catech resorcin guaiac vanill veratr gall piperon coumar chrom flav xanth
  adamant born camph menth pin terp chole cholest andro androst pregn estr ster
  pyr pyrid pyrido pyrimid pyraz pyridaz pyrrol pyrrolid pyrrolo pyrazol pyrazolo imidaz imidazo
  az azol azin azolid piper piperid piperaz morph morpholino fur furo furfur furan pyran thien
  thieno thiophen ind indol indaz pur acrid picol lutid nicotin quinal oxal oxir oxet oxol uracil
  barbitur hydanto gluc gluco galact mann mannos rib arabin fruct sorb furanos pyranos
  alan val leuc ser threon cyste methion prol tyros tryptophan aspart asparag glutam lys argin histid
`
  .trim()
  .split(/\s+/);
