// Each list is comma-separated and is matched without regard to case, accents
// or separator. Lines run English; Spanish and Portuguese; French and German;
// Chinese and Japanese.

/** The spellings of each canonical marker. */
export const MARKER_WORDS = {
  signed: `signed, countersigned, cosigned, esigned, e-signed, fully signed,
    firmado, firmada, firmados, firmadas, assinado, assinada, assinados,
    signé, signée, signés, signées, unterschrieben, unterschriebene, unterschriebener, unterzeichnet, signiert,
    已签署, 已簽署, 已签字, 已簽字, 已签名, 已簽名, 已签, 已簽, 签署版, 簽署版, 签字版, 签名版, 盖章版,
    署名済み, 署名済, サイン済み, サイン済, 押印済み, 押印済, 捺印済み, 捺印済`,
  executed: `executed, fully executed,
    ejecutado, ejecutada, executado, executada,
    已执行, 締結済み, 締結済, 締結版`,
  approved: `approved,
    aprobado, aprobada, aprovado, aprovada,
    approuvé, approuvée, genehmigt, genehmigte, freigegeben,
    已批准, 已审批, 已核准, 批准版, 承認済み, 承認済, 承認版`,
  final: `final, finalfinal, finalized, finalised,
    definitivo, definitiva,
    finale, définitif, définitive, endgültig, endgültige, Endfassung, Endversion,
    最终版, 最终稿, 最终, 终稿, 终版, 定稿, 最終版, 最終稿, 最終, 終稿, 確定版, 完成版, 決定稿`,
  draft: `draft, first draft, second draft, rough draft, working draft,
    borrador, rascunho,
    brouillon, ébauche, Entwurf,
    草稿, 初稿, 草案, 下書き, ドラフト`,
  copy: `copy,
    cópia,
    copie, Kopie,
    副本, 复件, 複本, 拷贝, のコピー, コピー`,
  old: `old, older, outdated, obsolete, superseded, backup, bak,
    viejo, vieja, antiguo, antigua, antigo, antiga, velho, velha, obsoleto,
    ancien, ancienne, vieux, alt, alte, veraltet,
    旧版, 舊版, 旧, 舊, 古い, 备份, バックアップ`,
  revised: `revised, with revisions, corrected,
    revisado, revisada, corregido, corregida, corrigido, corrigida,
    révisée, überarbeitet, korrigiert,
    修订版, 修改版, 修改稿, 改訂版, 修正版`,
  updated: `updated, latest, new,
    actualizado, actualizada, atualizado, atualizada, nuevo, nueva, novo, nova,
    mis à jour, nouveau, nouvelle, aktualisiert, neu,
    最新版, 更新版`,
  clean: `clean`,
  redline: `redline, redlined, redlines, blackline, markup, marked up`,
  tracked: `tracked, tracked changes, track changes, trackchanges, with tracked changes, with track changes`,
  comments: `comments, commented, with comments, edits, with edits,
    con comentarios, com comentários,
    avec commentaires, kommentiert, mit Kommentaren`,
  unsigned: `unsigned, unexecuted, to sign, for signature, for signing, awaiting signature, pending signature,
    sin firmar, sin firma, para firmar, sem assinatura, para assinar,
    à signer, sans signature, ununterschrieben, unsigniert, ohne Unterschrift, zur Unterschrift,
    未签署, 未簽署, 未签字, 未签名, 未签, 待签署, 待签字, 未签署版, 未签字版, 未盖章版, 未署名, 未締結`,
  unapproved: `unapproved, for approval, awaiting approval, pending approval,
    sin aprobar, para aprovação,
    à approuver, ungenehmigt, zur Freigabe,
    未批准, 待批准, 待审批, 未承認, 承認待ち`,
  unfinished: `prefinal, 未定稿, 非最终版`,
};

export type Marker = keyof typeof MARKER_WORDS;

/** The only words that leave the literal stem; see `getLiteralStem`. */
export const BASIC_MARKERS = `draft, final, signed, approved, copy, old`;

/** The "copy" marker in the form that precedes a name. */
export const COPY_PREFIXES = `copy of, cópia de, copie de, Kopie von`;

/** Before an approval word, each of these withdraws its points. */
export const NEGATIONS = `not, not yet, not fully, never, un, non, to be, yet to be, needs to be, pre, almost, near, nearly, partially, partly,
  no, no está, não, aún no, a ser, casi, quase,
  pas, pas encore, nicht, noch nicht`;

export const VERSION_WORDS = `v, ver, vers, version, versão, Fassung, 版本, バージョン`;

/** The ordinal spellings of each version, v1 first. */
export const ORDINAL_VERSIONS = [
  `第一版, 第一稿, 第 1 版, 第 1 稿`,
  `第二版, 第二稿, 二稿, 第 2 版, 第 2 稿`,
  `第三版, 第三稿, 三稿, 第 3 版, 第 3 稿`,
  `第四版, 第四稿, 四稿, 第 4 版, 第 4 稿`,
  `第五版, 第五稿, 五稿, 第 5 版, 第 5 稿`,
];

/** Version words that may also take a letter, as in "rev B". */
export const REVISION_WORDS = `rev, revision, revisão`;

/** Between a marker and a person's name, as in "revised by Ana". */
export const AGENT_WORDS = `by, from, por, par, von`;

/** Short words that have the shape of initials. */
export const NON_INITIALS = `in, on, of, to, do, up, go, me, my, it, is, or, no, ok, id, ii, iv, vi, ix, xi`;

/** Directory names that mean the same as the "old" marker. */
export const ARCHIVE_DIRECTORY_WORDS = `archive, archives, archived, backups, previous, past, prior, earlier, deprecated,
  archivado, archivados, arquivado, arquivados, anteriores, antiguos, antiguas, antigos, antigas, viejos,
  anciens, anciennes, Archiv,
  归档, 存档, 历史版本, 旧版本, アーカイブ, 過去`;

/** Directory names that mean the same as the "draft" marker. */
export const DRAFT_DIRECTORY_WORDS = `drafts, borradores, rascunhos, brouillons, Entwürfe`;

/** Words that add nothing to a directory name such as "Old versions" or "zz_old". */
export const FILLER_DIRECTORY_WORDS = `versions, revisions, copies, files, versiones, versões, Versionen,
  00, 99, z, zz, zzz`;

/** Matches what a sync service appends to the losing side of a conflict. */
export const CONFLICT_SUFFIX_PATTERN =
  /\([^()]*(?:conflicted copy|case conflict|en conflicto|conflictiva|em conflito|en conflit|Konflikt stehende|冲突副本|競合コピー)[^()]*\)|[([]conflict(?:ed)?[\d\s-]*[)\]]|[._ -](?:sync-)?conflict-\d{8}-\d{6}(?:-\w+)?|-(?:DESKTOP|LAPTOP)-(?=[a-z]*\d)[a-z\d]{7,8}\b/i;
