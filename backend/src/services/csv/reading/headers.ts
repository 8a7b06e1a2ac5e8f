import { columnKinds, type ColumnKind } from '@church-directory/core';
import { nameKey } from '../nameKey';

const HOME = '(home|mailing|primary|household|family)?';
const SPOUSE = '(spouse|wife|husband|partner)s?';
const PUBLISH = '(publish|print|list|include|show|share)(ed)?(in)?(the)?(directory)?';
const DETAIL = '(home|cell|mobile)?(phone|cell|number|email|address|birthday)';

/**
 * Headers in English and Spanish, with those of Planning Center, Breeze, ChurchCRM, Google Contacts
 * and Outlook, as `nameKey` gives them. guessMapping.ts settles the ones that depend on the others.
 * A column that is headed by the name of its kind, as in our export, needs no entry.
 */
const HEADERS: Partial<Record<ColumnKind, string>> = {
  firstName: 'first|f(irst)?names?|(given|christian|fore)names?|nombres|primernombre|nombredepila',
  lastName:
    'last|l(ast)?name|surnames?|apellidos?|(primer|segundo|1er|2do|2o)apellido|apellido([12]|paterno|materno)',
  otherNames:
    'othernames?|nick(names?)?|(maiden|birth|former|preferred)(last)?name|maiden|nee|goesby|knownas|otrosnombres|apodo|sobrenombre|(apellido|nombre)desoltera',
  suffix: '(name)?suffix|sufijo',
  fullName:
    '(full|display|member|members|contact|person)?name|names|headofhousehold|lastfirst|namelastfirst|lastnamefirstname|nombre(completo|delmiembro|y?apellidos?)?|apellidosy?nombres?|nombresyapellidos',
  email:
    '(home|work|other|personal|primary|main|contact|family)?e?mail\\d?(address|value)?\\d?|(direcciond?e?)?correoe?(lectronico)?\\d?',
  mobile:
    '(mobile|mob|cell|cellular)(phone|ph|tel)?(number|no)?\\d?|phone(mobile|cell)|(telefono|tel|numero)?(de)?(movil|celular|cel)\\d?|whatsapp',
  phone:
    '(home|hm|work|wk|business|other|primary|main|contact|day|evening|family)?(phones?|ph|telephone|tel)(number|no|home|work)?\\d?(value)?|contactnumber|landline|home|work|(numerode)?(telefonos?|tel|tfno|tlf)(de|del)?(casa|fijo|trabajo|particular|contacto)?\\d?',
  address: `${HOME}(address|street|streetaddress|addressstreet)(line)?\\d?|address1(formatted|street|pobox|extendedaddress)|homeaddresspobox|(apt|apartment|unit)(no|number)?|direccion\\d?|domicilio|calle|colonia`,
  city: `${HOME}(address1?)?(city(st(ate)?)?(zip(code)?)?|town|suburb)|ciudad|localidad|poblacion|municipio`,
  region: `${HOME}(address1?)?(state|province|stateprovince|region|county)|provincia|estado`,
  postalCode: `${HOME}(address1?)?(zip|zipcode|postcode|postalcode|zippostalcode)|codigopostal|cp`,
  country: `${HOME}(address1?)?country(region)?|pais`,
  birthday:
    'birth(days?|date)?|dateofbirth|dob|born|bday|(fecha|f)?(de)?(nacimiento|nac|cumpleanos)',
  anniversary:
    '(wedding)?anniv(ersary)?(date)?|(wedding|marriage)date|dateofmarriage|(fecha)?(de)?(aniversario|boda|matrimonio)(debodas?)?',
  baptismDate: 'bapti[sz](m|ed|mal)(date|on)?|date(of)?bapti[sz](m|ed)|(fecha)?(de)?bauti(smo|zo)',
  joinDate:
    'join(ed)?date|(date)?joined(on|church)?|membershipdate|membersince|(fecha)?(de)?(ingreso|alta)|fechademembresia|miembrodesde',
  family: '(household|family)(name)?|(nombrede(la)?)?familia|hogar',
  familyId: '(household|family|fam)(id|number|no|key)|(id|numero)(de)?(familia|hogar)',
  groups:
    '(small)?groups?(name|membership)?\\d?|ministry|ministries|teams?|committees?|labels|categories|tags|grupos?|ministerios?',
  role: '(household|family)?(role|position)|relation(ship)?(tohead)?|roleinfamily|parentesco|rol(familiar)?',
  spouse: `${SPOUSE}(first)?(name)?|(nombredel?(la)?)?(conyuge|espos[oa]a?)`,
  spouseLastName: `${SPOUSE}(last(name)?|surname)|apellidos?del?conyuge`,
  spouseEmail: `${SPOUSE}email(address)?|correodel?conyuge`,
  spousePhone: `${SPOUSE}((cell|mobile)(phone)?|phone)(number)?|(telefono|celular)del?conyuge`,
  spouseBirthday: `${SPOUSE}(birthday|birthdate|dateofbirth|dob|bday)|(cumpleanos|nacimiento)del?conyuge`,
  children: '(children|kids)s?(names)?|child\\d?(name)?|dependents|hijos|hij[oa]\\d',
  status: '(member(ship)?)?status|member(ship)?type|membership|classification|estatus|membresia',
  deceased:
    '(is)?deceased(date)?|died|dateofdeath|deathdate|datedeceased|dod|fallecid[oa]a?|(fecha)?(de)?(defuncion|fallecimiento)',
  unlisted: `(is)?(unlisted|unpublished|private|confidential)|exdirectory|(donot|dont|no|not)${PUBLISH}|dnp|(exclude|omit|hide)(d)?(from|in)directory|(directory)?optout|notindirectory|nopublicar|privado`,
  listed: `(okto)?${PUBLISH}|(in)?directory(listing|consent)?|publicar`,
  privateFields: `(unlisted|private|hide|donotpublish)${DETAIL}|${DETAIL}(is)?(unlisted|private)|privacy`,
  remarks: 'notes?|comments?|notas?|observaciones|comentarios',
};

const PATTERNS = columnKinds.map((kind) => ({
  kind,
  pattern: new RegExp(`^(${kind.toLowerCase()}|${HEADERS[kind] ?? kind.toLowerCase()})$`),
}));

/** Without hints such as "(optional)" or "[dd/mm/yyyy]". */
export function headerKey(header: string): string {
  return nameKey(header.slice(0, 80).replace(/[([].*[)\]]/, ''));
}

export function kindOfHeader(header: string): ColumnKind | null {
  for (const key of [nameKey(header.slice(0, 80)), headerKey(header)]) {
    const match = PATTERNS.find(({ pattern }) => pattern.test(key));
    if (match) return match.kind;
  }
  return null;
}
