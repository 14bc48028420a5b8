import { expect, test } from 'vitest';
import { isAbusiveName } from '../abusiveNames';

const list = (names) => names.trim().split(/,\s+/);

test('real names pass, whatever they contain', () => {
  const names = list(`
    Dickson, Constance, Fanny, Conrad, Analia, Hancock, Cassandra, Assia, Hassan, Titouan, Péter,
    Anusha, Shital, Yoshito, Cummings, Fukuda, Phuc Nguyen, Bích Ngọc, Nigel, Sexton, Fagan,
    Montenegro, Del Negro, Pornchai, Dikshit, Connor, Hercule, Arsène, Wankhede, Babitch, Fuchs,
    Dick Van Dyke, Léa Gerber, Kike García, Tom 717, Léa 69, McConnell, 李娜, محمد, Анна, <b>Al</b>`);
  expect(names.filter(isAbusiveName)).toEqual([]);
});

test('insults are caught in both languages, also in disguise', () => {
  const names = list(`
    fuck, Fuck You, motherfucker, f.u.c.k, fuuuck, f*ck, ＦＵＣＫ, sh1t, shithead, bullshit, a$$hole,
    B1tch, cunt, Nigger, n1gga, faggot, wanker, slut, dickhead, cocksucker, Connard, grosconnard,
    Gros Con, GrosCon, sale pute, Salope!, s4lope, saloooope, salope75, Enculé, filsdepute,
    nique ta mère, NiqueTaMere, merde, pédé, Ta gueule`);
  expect(names.filter((name) => !isAbusiveName(name))).toEqual([]);
});

test('French abbreviations and slang are rejected', () => {
  const names = list(`
    fdp, FDP, F.D.P, Gros fdp, fdp75, NTM, ntm_93, TaMère, NikTaMere, niktamere, sale pd, enkulé,
    Pétasse, tarlouze, bougnoule`);
  expect(names.filter((name) => !isAbusiveName(name))).toEqual([]);
});

test('initials and names that resemble French slang are accepted', () => {
  const names = list(`
    P.D. James, T.G., Nik, Nikita, Dominique, Véronique, Tamer, Tamara, Tracey, Montmartre,
    Saint-Martin, Conard, Bâtard, Couillard, Rita Mereau`);
  expect(names.filter(isAbusiveName)).toEqual([]);
});
