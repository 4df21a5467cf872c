import {
  findAirportCodes,
  findAirportNames,
} from '@/extraction/extractors/trip/parsers/airport-parser';
import { tokenizeText } from '@/extraction/lexicon/lexicon';

describe('findAirportCodes', () => {
  it.each([
    ['JFK → LHR', ['JFK', 'LHR']],
    ['MAN-SEA', ['MAN', 'SEA']],
    ['Kiruna (KRN)', ['KRN']],
    ['BA 178 12MAR JFKLHR', ['JFK', 'LHR']],
    ['LONDON (LHR) SAT, MAR 13', ['LHR']],
    ['ADD A BAG FOR 20 PER PERSON', []],
    ['Departs 06:30 IST', []],
    ['Toronto Yyz - SF0', ['YYZ', 'SFO']],
    ['The Grand Inn', []],
    ['BREEZE', []],
  ])('reads %j as %j', (text, expected) => {
    expect(findAirportCodes(text).map(({ code }) => code)).toEqual(expected);
  });
});

describe('findAirportNames', () => {
  it.each([
    ['New York to Rio de Janeiro', ['New York', 'Rio de Janeiro']],
    ['ZURICH - KRAKOW', ['Zürich', 'Kraków']],
    ['from Gatwick', ['London']],
    ['Santiago de Compostela', ['Santiago de Compostela']],
    ['Have a nice flight', []],
  ])('reads %j as %j', (text, expected) => {
    expect(findAirportNames({ text, tokens: tokenizeText(text) }).map(({ name }) => name)).toEqual(
      expected,
    );
  });
});
