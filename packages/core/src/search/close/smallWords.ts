import { queryTerms } from '../fold';

/** Model-labelled: words that are said with a surname. */
const WITH_SURNAME = `
  mr mrs ms miss mister missus madam dr doctor prof professor the family families household
  sr sra srta sres senor senora senorita senores dra doctora los las familia familias`;

/** Model-labelled: Han, Hangul and kana titles, which are also written onto the name before them. */
const ATTACHED = `
  안수집사 집사 권사 장로 목사 전도사 선교사 사모 선생 성도 형제 자매 교수 가족 가정 님 씨
  先生 太太 小姐 女士 弟兄 姊妹 姐妹 牧师 牧師 师母 師母 长老 長老 执事 執事 传道 傳道 老师 老師 阿姨 叔叔 一家
  さん さま くん ちゃん 様`
  .trim()
  .split(/\s+/);

/** Model-labelled: other titles, and the words of a question, in English and then in Spanish. */
const OTHERS = `
  pastor pastors rev revd reverend father fr brother bro br brothers sister sis sisters deacon deaconess
  elder bishop minister chaplain sir aunt auntie aunty uncle grandma grandpa granny nana jr junior senior
  wife husband spouse son daughter mom mum mother dad parents kids child children couple widow
  a an and or of in on at to for from with by about is are was who whos what whats where which that this
  my our his her their me i please find search show call text named called name phone number cell mobile
  email address contact person people lady woman man guy someone everyone all old young little new church
  member members leader leaders leads team teams group groups small ministry committee

  don dona pastora padre hermano hermana hermanos hermanas hno hna hnos diacono diacona diaconisa anciano
  reverendo obispo profe profesor profesora maestro maestra lic tio tia abuelo abuela esposo esposa marido
  mujer hijo hija hijos mama papa madre viuda matrimonio
  el la lo un una y e de del en con para por que quien es esta se llama llamar mi su buscar busca favor
  telefono numero celular correo direccion nombre persona personas gente todos iglesia
  miembro miembros integrantes lider lideres equipo grupo pequeno ministerio comite`;

const FORMAL = new Set(queryTerms(WITH_SURNAME));
const ALL = new Set(
  queryTerms(
    `${WITH_SURNAME} ${OTHERS} ${ATTACHED.map((title) => `${title} ${title}님`).join(' ')}`,
  ),
);
const ATTACHED_AT_END = new RegExp(`(.)(?:${ATTACHED.join('|')})님?$`);

/** Whether a folded term is a title or a small word, which need not be part of anyone's name. */
export function isSmallWord(term: string): boolean {
  return ALL.has(term);
}

export function goesWithSurname(term: string): boolean {
  return FORMAL.has(term);
}

/** 김집사님 is 김. */
export function withoutAttachedTitle(spelled: string): string {
  return spelled.replace(ATTACHED_AT_END, '$1');
}
