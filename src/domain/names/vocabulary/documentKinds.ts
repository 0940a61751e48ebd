// The list format is described in markers.ts.

/** Kinds of which a person keeps one current edition. */
export const PROFILE_KINDS = `résumé, CV, vitae,
  currículo,
  Lebenslauf,
  简历, 簡歷, 履歴書, 職務経歴書`;

/**
 * Revised kinds of which a directory may also hold several, told apart by a
 * number or a year.
 */
export const COLLECTED_KINDS = `proposal, whitepaper, charter,
  propuesta, proposta,
  论文, 論文, 规格说明书, 计划书, 提案書, 企画書`;

/** Kinds of document that get revised. */
export const REVISED_KINDS = `${PROFILE_KINDS}, ${COLLECTED_KINDS},
  thesis, dissertation, manuscript, preprint, screenplay, bylaws, SRS,
  tesis, tesina, anteproyecto, tese, dissertação, monografia, manuscrito, TCC, TFG, TFM,
  mémoire, manuscrit, Manuskript, Masterarbeit, Bachelorarbeit, Diplomarbeit, Doktorarbeit, Abschlussarbeit, Pflichtenheft, Lastenheft,
  开题报告, 卒論, 修論, 原稿`;

/** Kinds that accompany a revised kind, one on each date: "Thesis report". */
export const COMPANION_KINDS = `report, letter, email, memo, decision, committee, supervision, discussion, presentation, talk, todo,
  informe, avance, carta, relatório, orientação,
  rapport, lettre, Bericht, Besprechung, Treffen`;

/** Kinds that get signed, so the first word of "Signed lease" is a marker. */
export const AGREEMENT_KINDS = `agreement, contract, lease, NDA, MOU, SOW, deed, waiver, offer,
  Vertrag, Mietvertrag, Arbeitsvertrag, Kaufvertrag, Vereinbarung`;

/** Kinds whose "final" names a document, as in "Examen final". */
export const ASSESSMENT_KINDS = `exam, test, quiz, grade, grades,
  examen, prueba, evaluación, nota, exame, prova, teste, avaliação,
  contrôle, épreuve`;

/**
 * Kinds of document that form a series. A word here only ever keeps files, so
 * the list is generous. A plural in "s" matches too.
 */
export const SERIES_KINDS = `invoice, inv, receipt, statement, bill, payslip, paystub, payroll, timesheet, order, PO, quote, estimate,
  expense, claim, payment, transaction, ticket, boarding, booking, reservation, confirmation, certificate, prescription,
  workshop, webinar, reference, template, example, option, comments, activity, task, unit, topic,
  minutes, agenda, meeting, mtg, call, interview, transcript, log, diary, journal, notes, newsletter, bulletin, notice, sermon,
  daily, weekly, monthly, quarterly, annual, status, progress, update, roster, rota, attendance, menu, inspection, incident,
  chapter, chap, ch, part, section, volume, vol, page, appendix, annex, exhibit, schedule, attachment, amendment, addendum,
  figure, fig, table, slide, episode, issue, sprint, iteration, phase, milestone, day, week, month,
  lecture, lesson, lab, homework, HW, assignment, exercise, worksheet, quiz, exam, midterm, module, session, tutorial, problem,
  sample, experiment, trial, result, response, review, reviewer, feedback, applicant, candidate, student, patient, submission,
  resumes, CVs, proposals, manuscripts,
  scan, scanned, IMG, DSC, PXL, photo, image, screenshot, recording, export, download,
  factura, fatura, recibo, extracto, extrato, nómina, boleto, pedido, acta, ata, reunión, reunião, mensual, mensal, semanal,
  capítulo, parte, anexo, figura, tabla, tabela, semana, clase, aula, lección, tarea, ejercicio, exercício, práctica, examen, prova,
  actividad, atividade, tarefa, tema, unidad, unidade, taller,
  facture, relevé, reçu, quittance, devis, rendu, PV, séance, mensuel, chapitre, partie, annexe, tableau, semaine, cours, exercice, TD, TP,
  Beleg, Quittung, Sitzung, Kapitel, Teil, Anhang, Anlage, Abbildung, Tabelle, Woche, KW, Vorlesung, Übung, Aufgabe, Klausur, Blatt`;

/** Series kinds that also match inside a compound word or an unspaced name. */
export const SERIES_FRAGMENTS = `Rechnung, Protokoll, Auszug, Monatsbericht, Wochenbericht,
  发票, 發票, 收据, 账单, 纪要, 会议, 记录, 日报, 周报, 月报, 作业, 实验, 附件, 参考, 扫描, 第, 章, 图,
  請求書, 領収書, 見積書, 納品書, 明細, 議事録, 会議, 日報, 週報, 月報, 課題, 図, 写真`;

/** Default names. A name made only of these says nothing about its document. */
export const PLACEHOLDER_WORDS = `untitled, unnamed, blank, IMG, DSC, image, photo, scan, download, document, doc, file, book, workbook, sheet, spreadsheet, presentation, data, Microsoft, Office, Word, Excel, PowerPoint,
  documento, libro, pasta, presentación, apresentação, sin, sem, título, de, do, hoja, cálculo, planilha,
  classeur, feuille, calcul, sans, titre, neue, neues, Dokument, Mappe, Arbeitsblatt, Präsentation, unbenannt,
  文档, 新建, 未命名, 工作簿, 工作表, 演示文稿, 新規, 無題, 文書, ワークシート, プレゼンテーション,
  Документ, Книга, Лист, Презентация`;
