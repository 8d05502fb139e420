// Each list holds comma-separated single words, whose case and accents are ignored.

/** Headers that can say whose reading it is. The last line is in unsupported languages. */
export const OWNER_WORDS = `memory, mem, bank, slot, account, owner, whose, for, by, subject, client,
  resident, participant, child, kid, initials, nickname, surname, memoria, cuenta, para, apellido,
  speicher, speicherplatz, konto, für, wessen, nachname, mémoire, compte, pour, conta, sobrenome,
  память, памяти, ячейка, кому, кого, чей, чьё, фамилия,
  utente, gebruiker, naam, användare, namn, bruger, bruker, navn, käyttäjä, nimi, użytkownik, imię`;

const RELATIVE_WORDS = `me, myself, mine, self, mum, mom, mother, dad, father, wife, husband, spouse,
  partner, daughter, grandma, grandpa, granny, grandad, gran, him, his, her, hers, mr, mrs, guest,
  yo, ella, mamá, papá, madre, padre, esposa, esposo, marido, mujer, hija, hijo, abuela, abuelo,
  invitado, ich, mutter, mutti, vater, vati, frau, mann, herr, tochter, sohn, oma, opa, gast, moi,
  elle, lui, maman, mère, père, femme, mari, fille, fils, mamie, papi, papy, madame, monsieur, invité,
  eu, mãe, pai, mulher, filha, filho, avó, vovó, я, мама, папа, жена, муж, дочь, сын, бабушка, дедушка,
  гость`;

const FIRST_NAMES = `adam, alan, alex, alice, amanda, amy, andrew, andy, angela, ann, anne, anthony,
  barbara, ben, betty, bill, bob, brenda, brian, carol, catherine, charles, charlotte, chris, christine,
  christopher, dan, daniel, dave, david, deborah, diane, donald, donna, dorothy, edward, elizabeth,
  emily, emma, eric, frank, gary, george, hannah, harry, helen, henry, ian, jack, james, jane, janet,
  jason, jeff, jennifer, jessica, jim, joan, joe, john, joseph, judy, julie, karen, kate, kathy, ken,
  kevin, larry, liam, linda, lisa, liz, lucy, margaret, mark, mary, matt, matthew, michael, michelle,
  mike, nancy, noah, oliver, olivia, pam, pat, patricia, paul, peter, rachel, rebecca, richard, robert,
  ron, ruth, sam, sandra, sarah, sharon, stephen, steve, steven, sue, susan, thomas, tim, tom, tony,
  william,
  alberto, alejandro, ana, andrés, ángel, antonio, carlos, carmen, cristina, diego, elena, fernando,
  francisco, isabel, javier, jesús, jorge, josé, juan, laura, lucía, luis, manuel, maría, marta,
  miguel, pablo, paco, pedro, pepe, pilar, rafael, ramón, rosa, sara, sergio, sofía, teresa,
  andrea, andreas, anna, bernd, birgit, brigitte, christian, claudia, dieter, erika, gerhard, gisela,
  günter, hans, heinz, helga, helmut, horst, ingrid, julia, jürgen, karin, karl, klaus, lena, manfred,
  markus, martin, monika, petra, renate, sabine, stefan, susanne, ursula, uwe, werner, wolfgang,
  alain, andré, bernard, chantal, claire, claude, françois, françoise, gérard, hélène, isabelle,
  jacqueline, jacques, jean, jeanne, louis, marcel, marie, martine, michel, monique, nathalie, nicolas,
  nicole, patrick, philippe, pierre, rené, sophie, sylvie,
  adriana, beatriz, bruno, fátima, fernanda, francisca, gabriel, helena, joana, joão, joaquim, juliana,
  lucas, luiz, márcia, marcos, paula, paulo, ricardo, rita,
  александр, алексей, анатолий, андрей, анна, валентина, виктор, владимир, галина, дмитрий, екатерина,
  елена, иван, игорь, ирина, лена, людмила, марина, мария, маша, михаил, надежда, наталья, наташа,
  николай, нина, ольга, оля, павел, пётр, саша, светлана, сергей, таня, татьяна, юлия, юрий`;

/** Words that are certain to name a person. One of them among a household's names is enough. */
export const PERSON_WORDS = `${RELATIVE_WORDS}, ${FIRST_NAMES}`;

/** Words that mean nothing to `parseLabel`, but are common in a log and name no person. */
export const NON_NAME_WORDS = {
  answers: 'yes, no, n, r, true, false, ok, sí, ja, nein, oui, non, sim, não, да, нет',
  documents: `id, row, week, weekday, month, log, diary, journal, record, records, history, chart,
    tracker, export, report, summary, flag, marker, tag, tags, event, semana, mes, diario, registro,
    informe, etiquetas, nr, woche, wochentag, monat, tagebuch, protokoll, bericht, semaine, mois,
    carnet, suivi, relevé, rapport, relatório, неделя, недели, месяц, дневник, журнал, отчёт`,
  repetitions: `attempt, try, trial, session, set, round, seq, sequence, series, test, sample, count,
    other, extra, mid, random, intento, serie, casual, aleatoria, versuch, durchgang, prise, essai,
    tentativa, замер, измерение, попытка`,
  devices: `source, model, monitor, meter, scale, scales, cuff, watch, sensor, cgm, serial, mode,
    method, origen, fuente, dispositivo, modelo, modo, quelle, gerät, modell, seriennummer, modus,
    appareil, modèle, origem, fonte, aparelho, источник, устройство, прибор, модель, режим`,
  brands: `omron, withings, beurer, medisana, microlife, boso, ihealth, qardio, fitbit, garmin, apple,
    samsung, xiaomi, renpho, tanita, accu, chek, contour, onetouch, freestyle, libre, dexcom`,
  bodySites: `position, positioning, posture, seated, supine, movement, side, site, wrist, finger,
    fingerstick, oral, ear, forehead, posición, postura, haltung, seite, côté, posição, положение`,
  locations: `location, place, home, work, office, clinic, hospital, pharmacy, lab, doctor, gp, lugar,
    casa, consulta, farmacia, médico, ort, messort, zuhause, praxis, arzt, apotheke, labor, lieu,
    maison, domicile, cabinet, médecin, pharmacie, место, дома, врач, поликлиника`,
  grades: `status, range, stage, grade, classification, estado, rango, clasificación, bereich,
    bewertung, état, plage, faixa, classificação, статус, диапазон, оценка`,
  wellbeing: `mood, feeling, pain, stress, symptom, symptoms, ánimo, dolor, síntomas, stimmung,
    befinden, schmerzen, symptome, humeur, douleur, humor, dor, самочувствие, настроение, боль,
    симптомы`,
  activities: `activity, exercise, rest, walk, snack, coffee, actividad, merienda, madrugada, aktivität,
    spät, activité, goûter, atividade, café, lanche, активность`,
  medicines: `medication, medications, medicine, meds, drug, dose, pills, tablets, insulin, medicación,
    medicamento, dosis, pastillas, insulina, medikament, medikamente, tabletten, médicament,
    médicaments, traitement, comprimés, insuline, medicação, remédio, comprimidos, лекарство,
    лекарства, препарат, препараты, доза, таблетки, инсулин`,
};
