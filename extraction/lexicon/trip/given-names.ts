import { createWordSet } from '@/domain/pattern';

/** Frequent given names, which tell an unlabelled passenger from a brand or a heading. */
export const GIVEN_NAMES = createWordSet(`
  aaron adam ahmed aisha alan alex alexander alexandra ali alice amanda amelia amit amy ana andrea andrew
  angela anita ann anna anne anthony antonio arjun ashley barbara ben benjamin brian carlos carmen carol
  caroline catherine charles charlotte chloe chris christian christina christopher claire dana daniel david
  deborah diana diego edward elena elizabeth ella emily emma eric ethan eva fatima francesca francesco frank
  gabriel george giulia grace hannah hans harry helen henry ian isabel isabella jack jacob james jane jason
  javier jean jennifer jessica joao john jonathan jorge jose joseph joshua juan julia julie karen kate
  katherine kevin laura lauren liam linda lisa lucas lucy luis luke manuel marco margaret maria marie mark
  marta martin mary matthew max maya megan mia michael michelle miguel mohammed muhammad natalie nathan
  nicholas nicole nina noah nora oliver olivia omar pablo patricia patrick paul pedro peter pierre priya
  rachel rahul raj rebecca richard robert ryan sam samantha samuel sandra sara sarah scott sean simon sofia
  sophia sophie stefan stephanie stephen steven susan thomas tim timothy tom wei william yuki zoe`);
