import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

const FORMERLY_DUE = "was/were/wasn't/weren't/been due";

/** The words of the sentence around a date. */
export const DEADLINE_WORDS = createLexicon({
  limit: `by, before, until, til(l), through, thru, prior to, by/before/until the/this/next, later than,
    by eod/cob, end of day, close of business, at the latest, bis, bis zum, spatestens, avant le, jusqu'au,
    antes del, hasta el, entro il, ate, uiterlijk`,
  strictLimit: 'by, before, later than, prior to, by/before the/this/next',
  task: `please, pls, can/could you, pay, payable, be paid, if paid, settle, transfer, return(s), returned, send, sent back, submit(ted),
    renew, cancel, sign(ed), complete(d), fill, upload, file, apply, enrol(l), register, respond, reply,
    confirm, verify, update, accept, claim, book, order, choose, vote, appeal, finish, bring, provide,
    collect, collection, pick up, pickup, drop off, pick/drop it/them up/off, hand/turn in,
    hand/turn it/them in, back, ship, post, mail, hold, held, keep, move, need(s), needed, must, required, remember,
    don't forget, make sure, let us/me know, you have, to avoid, then, parking, parked,
    payment/full/fee(s)/response(s)/submission(s) is/are expected, zahlen, uberweisen,
    payer, regler, pagar, pagare, betalen, betaal`,
  ending: `${FORMERLY_DUE}, valid, good thru/through/until, due, payable,
    deadline, overdue, expire(s), expiring, expiry, expiration, end(s), ending, trial finishes, closes, will close,
    closing, hand/turn in on, is/are/remains open until,
    converts, will convert, doubles/increases/rises/applies/added/delinquent/late/void after,
    lapse(s), run(s) out, renews, will/auto/automatically renew, renewal,
    last day/date/chance, be charged/billed/debited/taken/collected,
    be suspended/deleted/disconnected/cancelled/canceled, first/next charge/payment/billing, billing/automatically/subscription start(s)/begin(s),
    subscription will start/begin, on sale,
    presale, pre/general/public sale, we'll/will take/collect/charge/debit, autopay, direct debit, tickets available`,
  /** With a `saleVerb` later in the sentence, these label a deadline. */
  sale: `booking(s), registration(s), enrollment, enrolment, signup(s), sign up(s), entries, applications, orders,
    ordering, reservations, ballot, voting, bids`,
  saleVerb: 'open(s), close, go(es) live, released',
  trailingLabel: 'is the/your deadline/last/due/closing/cutoff',
  exclusion: 'not valid, cancelled/canceled/delayed/closed/postponed/moved/unavailable due to',
  formerlyDue: FORMERLY_DUE,
  promise: `arrive(s), arriving, delivery, deliver(ed), get it, ships, dispatched, ready, expected, estimated,
    posted, announced, refund(ed), credited, processed, receive, appear, hear, get back to, be in touch, allow,
    we'll/will reply/respond/contact/email/review, business/working days`,
});

/** The words anywhere on the screen that tell whether anything remains to be done. */
export const STATUS_WORDS = createLexicon({
  settled: `paid in full, fully paid, paid up/off, all paid, you/you've paid/submitted/renewed,
    account/payments is/are up to date, nothing due/owing, no balance,
    is/been/was/were/now paid/settled/submitted/returned/renewed/refunded/collected,
    status paid/complete(d)/submitted/returned, payment sent/successful/complete(d)/confirmed/confirmation,
    you/thanks for your payment, you/thanks for paying/renewing/submitting/returning/completing,
    received/got your payment/return, payment receipt, successfully paid/submitted/renewed,
    submitted for grading/review, graded, turned/handed in, nothing more/else to do/pay, nothing to pay, no further action,
    no action/payment needed/required/due/is, refund/return/renewal complete(d)/issued/processed, refund/return is complete,
    return received/submitted, session/parking/trial ended, subscription/trial/membership cancelled/canceled,
    was/been/order picked up, registration/licence/license/permit/policy/membership renewed,
    has ended, now closed, no/longer/don't/not need to, were due`,
  outstanding: `pay now/early/online/bill/invoice/card/balance, pay my/your, make a payment, amount/payment/total due,
    minimum payment, previous balance, unpaid, outstanding, not paid/submitted/graded/returned, not been/yet paid/submitted,
    please pay/return/submit/renew/sign/complete/send/pick/collect/drop, ready for/to, balance/new/now due,
    be paid/submitted/returned/turned/handed, renew now/online, action needed/required,
    late fee(s), reminder, to avoid, extend, start a return, cancel anytime, unless you cancel`,
  /** These take the subject of a `settled` phrase, as in "If you've paid, ignore this". */
  conditional: `if/once/when/after/until you/you've, if/once it/this/payment is/was,
    if/once it/this/payment has been`,
  engagement: '# likes/views/reposts/retweets/upvotes/comments/shares, k/m likes/views',
  firstPerson: "i, i'll, i'm, me, my",
  obligation: `dues, fee(s), tuition, bill, invoice, next payment, instalment, installment, rent, tax, fine, penalty, citation, parking,
    trial, subscription, renew, renewal, return(s), assignment, homework, application(s), form, enrollment,
    enrolment, deadline, due, library, pickup, locker, presale, survey, worksheet`,
  overdue: 'overdue, past due, was due, missed payment, final notice/reminder',
  receipt:
    'receipt, change due, cashier, served by, for shopping, auth code, cash tendered, contactless',
  /** A sentence with a subject, an outcome and no qualifier reports that an obligation is over. */
  subject: `payment, bill, invoice, balance, rent, fee, fine, notice, ticket, citation, charge, item(s), book(s), loan,
    form, application, submission, attempt, assignment, task, renewal, subscription, trial`,
  outcome: `paid, settled, cleared, processed, received, went/gone through, success, successful(ly), completed,
    finished, submitted, returned, renewed, closed, cancelled, canceled, collected, withdrawn, waived, dismissed,
    is complete, was/been applied/credited`,
  qualifier: `not, no, never, haven't, hasn't, wasn't, isn't, couldn't, if, unless, once, when, until, after, by,
    before, be, being, last, previous, partly, partially, partial, request, late, will, paid plan/subscription/membership`,
});

/** What a notice is about. With its sender, it makes a title: "Northgate Gas bill". */
export const NOTICE_SUBJECT = createPhrasePattern(`
  electricity/electric/energy/gas/water/phone/mobile/internet/broadband/medical/tax bill/statement,
  credit card bill/statement/payment, free trial, bill, invoice, statement, receipt, refund, return, trial,
  subscription, membership, renewal, registration, prescription, application, appointment, policy, lease,
  rent, permit, licence, license, passport, payment, order, loan, assignment`);

/** A heading with one of these could come from any sender. */
export const GENERIC_WORD = createPhrasePattern(`
  your, you, we, thanks, thank, reminder, courtesy, notice, overview, balance, action needed/required, important, current, new, tax invoice,
  is ready/due/available, due, overdue, ending, expiring`);

export const NOTE_TITLE_WORDS = createLexicon({
  name: 'list, notes, ideas, bill, invoice, notice, receipt, essay, assignment, homework, summary, chats, settings',
  nonName:
    'hi, hello, dear, to me, unsubscribe, swipe up, total, subtotal, sign out, statement/due/issue/bill/invoice date, amount',
  caption: 'inbox, edited',
});
