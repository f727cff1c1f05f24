import { normalizeName } from './normalizeName';

/** Known headers by role, as comma-separated lists. Within a role, earlier headers take priority. */
const HEADERS_BY_ROLE = {
  givenName: [
    'first name, given name, given names, forename, forenames, first names, first, given',
    'student first name, student first, legal first name, legal forename, fname',
    'preferred first name, preferred forename, vorname, vornamen, rufname, prénom, prénoms',
    'voornaam, roepnaam, förnamn, fornavn, etunimi, imię, křestní jméno, keresztnév, prenume',
    'nome próprio, primeiro nome, nama depan, имя, όνομα, 名, 名字, 이름, الاسم الأول, שם פרטי',
  ],
  familyName: [
    'last name, family name, surname, last, family, student last name, student last',
    'legal last name, legal surname, lname, preferred last name, preferred surname',
    'nachname, familienname, long name, langname, nom de famille, apellidos, apellido',
    'cognome, cognoms, sobrenome, apelido, achternaam, efternamn, etternavn, efternavn, sukunimi',
    'nazwisko, příjmení, vezetéknév, soyadı, soyad, nama belakang, фамилия, прізвище, επώνυμο',
    '姓, 姓氏, 성, اسم العائلة, שם משפחה',
  ],
  /** The Dutch tussenvoegsel, which systems store apart from the family name. */
  familyNamePrefix: ['tussenvoegsel, tussenvoegsels, voorvoegsel'],
  fullName: [
    'student name, full name, student full name, pupil name, learner name, name of student',
    "display name, student's name, student names, student, students, pupil, pupils, learner",
    'last first, last name first name, surname forename, name vorname, nachname vorname',
    'schülername, schüler, schülerin, schüler/in, vollständiger name, nom complet, nom prénom',
    'élève, élèves, nombre completo, alumno, alumnos, estudiante, nome completo, aluno, alunno',
    'leerling, 姓名, 氏名, 성명, фио',
  ],
  /** The full name when alone; otherwise the part that the other name column does not hold. */
  name: ['name, names, nom, nombre, nombres, nome, naam, namn, navn, jméno, ad, 名前'],
  studentNumber: [
    'sis user id, student number, student num, student no, student nr, student id, id number',
    'student id number, identifier, upn, admission number, admission no, adno, pupil id',
    'candidate number, roll number, roll no, sis id, extern key, externe id, schülernummer',
    "schüler-id, id-nummer, matrikelnummer, numéro d'identification, número de id",
    'leerlingnummer, 学号, 学籍番号, 학번',
  ],
  systemId: ['id, sourced id, user id'],
  email: [
    'email address, email, student email, mail, e-mail-adresse, address.email, adresse e-mail',
    'adresse de courriel, courriel, dirección de correo electrónico, correo electrónico',
    'dirección de correo, indirizzo email, endereço de e-mail, e-mailadres, e-postadress',
    'e-postadresse, mailadresse, sähköpostiosoite, adres e-mail, e-mailová adresa, e-posta adresi',
    'адрес электронной почты, メールアドレス, 电子邮件地址, 이메일 주소',
  ],
  userRole: ['role, roles, rolle'],
  status: ['status'],
  /** Marks a table of things instead of people. */
  unrelated: [
    'product, item, sku, price, unit price, quantity, qty, cost, invoice, revenue, population',
    'capital, ingredient, artikel, produkt, preis, menge',
  ],
};

export type HeaderRole = keyof typeof HEADERS_BY_ROLE;

const MAX_HEADER_LENGTH = 60;

/** Ignores case, accents, spacing, punctuation and any remark in parentheses. */
export function normalizeHeader(text: string): string {
  return normalizeName(text)
    .replace(/\([^()]*\)/g, '')
    .replace(/#/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const KNOWN_HEADERS = new Map(
  Object.entries(HEADERS_BY_ROLE).flatMap(([role, lists]) =>
    lists
      .flatMap((list) => list.split(','))
      .map((header, priority) => [normalizeHeader(header), { role: role as HeaderRole, priority }]),
  ),
);

function findKnownHeader(text: string): { role: HeaderRole; priority: number } | undefined {
  return text.length > MAX_HEADER_LENGTH ? undefined : KNOWN_HEADERS.get(normalizeHeader(text));
}

export function getHeaderRole(text: string): HeaderRole | undefined {
  return findKnownHeader(text)?.role;
}

export function isNameHeader(text: string): boolean {
  const role = getHeaderRole(text);
  return role === 'name' || role === 'fullName' || role === 'givenName' || role === 'familyName';
}

/** Returns the indexes of the columns with `role`, highest priority first. */
export function findColumnIndexes(headers: string[], role: HeaderRole): number[] {
  return headers
    .flatMap((header, index) => {
      const knownHeader = findKnownHeader(header);
      return knownHeader?.role === role ? [{ index, priority: knownHeader.priority }] : [];
    })
    .sort((left, right) => left.priority - right.priority)
    .map(({ index }) => index);
}
