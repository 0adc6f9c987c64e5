// Swedish, Norwegian and Danish units.
export const SCANDINAVIAN = {
  units: {
    tsp: 'tsk, tesked, teskedar, teskje, teskjeer, teske',
    tbsp: 'msk, matsked, matskedar, ss, spiseskje, spiseskjeer, spsk',
    can: 'burk, burkar, dåse, dåser',
    clove: 'klyfta, klyftor, fedd',
    package: 'förp, paket, pakke, pakker',
    pinch: 'nypa, klype, knivspids',
    slice: 'skiva, skivor, skive, skiver',
    sprig: 'kvist, kvistar, kvister',
  },
}
