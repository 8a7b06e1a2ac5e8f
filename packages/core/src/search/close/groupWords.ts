/** Model-labelled: what else a church's groups are called, in English and Spanish. Folded. */
const SAME_MEANING = `
  choir,coro,singers,chorus ushers,ujieres,acomodadores youth,young,teens,jovenes,juventud adults,adultos
  men,mens,hombres,varones,caballeros women,womens,ladies,mujeres,damas children,childrens,kids,ninos,infantil
  seniors,mayores worship,praise,alabanza,adoracion music,musica prayer,oracion bible,biblia,biblico study,estudio
  school,escuela sunday,dominical,domingo missions,misiones finance,finanzas welcome,greeters,bienvenida
  sound,audio,sonido kitchen,cocina food,comida,alimentos pantry,despensa breakfast,desayuno coffee,cafe
  nursery,guarderia,cuna deacons,diaconos elders,ancianos couples,marriage,matrimonios,parejas
  cleaning,limpieza building,edificio visitors,visitation,visitas,visitacion`
  .trim()
  .split(/\s+/)
  .map((entry) => entry.split(','));

const MEANINGS = new Map(SAME_MEANING.flatMap((words) => words.map((word) => [word, words])));

export function otherGroupWords(word: string): string[] {
  return MEANINGS.get(word) ?? [];
}
