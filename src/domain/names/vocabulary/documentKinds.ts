// The list format is described in markers.ts.

/**
 * Kinds of which a person keeps one current edition, so even a year is a
 * revision.
 */
export const PROFILE_KINDS = `résumé, CV, vitae,
  currículo,
  Lebenslauf,
  简历, 簡歷, 履歴書, 職務経歴書`;

/** Kinds of document that get revised. */
export const REVISED_KINDS = `thesis, dissertation, manuscript, proposal, preprint, whitepaper, screenplay, bylaws, charter,
  tesis, tesina, tese, dissertação, monografia, manuscrito, propuesta, proposta, TCC, TFG, TFM,
  mémoire, manuscrit, Manuskript, Masterarbeit, Bachelorarbeit, Diplomarbeit, Doktorarbeit, Abschlussarbeit,
  论文, 論文, 卒論, 修論, 原稿, 提案書, 企画書`;

/**
 * Kinds of document that form a series. A word here only ever keeps files, so
 * the list is generous. A plural in "s" matches too.
 */
export const SERIES_KINDS = `invoice, inv, receipt, statement, bill, payslip, paystub, payroll, timesheet, order, PO, quote, estimate,
  expense, claim, payment, transaction, ticket, boarding, booking, reservation, confirmation, certificate, prescription,
  minutes, agenda, meeting, call, interview, transcript, log, diary, journal, notes, newsletter, bulletin, notice, sermon,
  daily, weekly, monthly, quarterly, annual, status, progress, update, roster, rota, attendance, menu, inspection, incident,
  chapter, chap, ch, part, section, volume, vol, page, appendix, annex, exhibit, schedule, attachment, amendment, addendum,
  figure, fig, table, slide, episode, issue, sprint, iteration, phase, milestone, day, week, month,
  lecture, lesson, lab, homework, HW, assignment, exercise, worksheet, quiz, exam, midterm, module, session, tutorial, problem,
  sample, experiment, trial, result, response, review, reviewer, feedback, applicant, candidate, student, patient, submission,
  resumes, CVs, proposals, manuscripts,
  scan, scanned, IMG, DSC, PXL, photo, image, screenshot, recording, export, download,
  factura, fatura, recibo, extracto, extrato, nómina, boleto, pedido, acta, ata, reunión, reunião, mensual, mensal, semanal,
  capítulo, parte, anexo, figura, tabla, tabela, semana, clase, aula, lección, tarea, ejercicio, exercício, práctica, examen, prova,
  facture, relevé, reçu, quittance, devis, rendu, PV, séance, mensuel, chapitre, partie, annexe, tableau, semaine, cours, exercice, TD, TP,
  Beleg, Quittung, Sitzung, Kapitel, Teil, Anhang, Anlage, Abbildung, Tabelle, Woche, KW, Vorlesung, Übung, Aufgabe, Klausur, Blatt`;

/** Series kinds that also match inside a compound word or an unspaced name. */
export const SERIES_FRAGMENTS = `Rechnung, Protokoll, Auszug, Monatsbericht, Wochenbericht,
  发票, 發票, 收据, 账单, 纪要, 会议, 记录, 日报, 周报, 月报, 作业, 实验, 附件, 扫描, 第, 章, 图,
  請求書, 領収書, 見積書, 納品書, 明細, 議事録, 会議, 日報, 週報, 月報, 課題, 図, 写真`;

/** Default names. A name made only of these says nothing about its document. */
export const PLACEHOLDER_WORDS = `untitled, document, doc, file, book, workbook, sheet, spreadsheet, presentation, data, Microsoft, Office, Word, Excel, PowerPoint,
  documento, libro, pasta, presentación, apresentação, sin, sem, título,
  classeur, sans, titre, Dokument, Mappe, Präsentation, unbenannt,
  文档, 新建, 未命名, 工作簿, 演示文稿, 無題, 文書`;
