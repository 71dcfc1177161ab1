import { foldText } from '../folding';

// Common diabetes tablets and non-insulin injections, a group of drugs to a paragraph. The list is model-labelled.
const NAMES = `
  Metformin Метформин Glucophage Глюкофаж Siofor Сиофор Glumetza Fortamet Riomet Форметин Мерифатин
  Глиформин

  Gliclazide Гликлазид Diamicron Diabeton Диабетон Глидиаб Glimepiride Глимепирид Amaryl Амарил Glipizide
  Глипизид Glucotrol Glibenclamide Glyburide Глибенкламид Maninil Манинил Gliquidone Гликвидон Глюренорм

  Repaglinide Репаглинид Prandin NovoNorm НовоНорм Pioglitazone Пиоглитазон Actos Актос Acarbose Акарбоза
  Glucobay Глюкобай

  Sitagliptin Ситаглиптин Januvia Янувия Janumet Янумет Кселевия Vildagliptin Вилдаглиптин Galvus Галвус
  Eucreas Linagliptin Линаглиптин Tradjenta Trajenta Тражента Jentadueto Saxagliptin Саксаглиптин Onglyza
  Онглиза Alogliptin Алоглиптин Vipidia Випидия Випдомет

  Empagliflozin Эмпаглифлозин Jardiance Джардинс Synjardy Синджарди Dapagliflozin Дапаглифлозин Farxiga
  Forxiga Форсига Xigduo Сигдуо Canagliflozin Канаглифлозин Invokana Инвокана Ertugliflozin Steglatro Суглат

  Semaglutide Семаглутид Ozempic Оземпик Wegovy Вегови Rybelsus Ребелсас Semavic Семавик Квинсента Инсудайв
  Dulaglutide Дулаглутид Trulicity Трулисити Tirzepatide Тирзепатид Mounjaro Мунджаро Zepbound Тирзетта
  Седжаро Exenatide Эксенатид Bydureon Byetta Баета Liraglutide Лираглутид Victoza Виктоза Saxenda Саксенда
`;

/** A name that is still being typed is recognised from this many letters. */
const MIN_LETTERS = 6;
/** Some pens mix an insulin with one of the listed drugs, and are dosed in units. */
const INSULIN_WORD = /insulin|инсулин|degludec|деглудек/;

let foldedNames: string[] | undefined;

/** Whether the text names a tablet or an injection that is no insulin, as "Metformin 500" and "Оземпик" do. */
export function isNotInsulin(text: string): boolean {
  const typed = foldText(text);
  const names = (foldedNames ??= foldText(NAMES).trim().split(/\s+/));
  const isListed = (word: string): boolean =>
    names.some((name) => word.startsWith(name) || (word.length >= MIN_LETTERS && name.startsWith(word)));
  return !INSULIN_WORD.test(typed) && typed.split(/\P{L}+/u).some(isListed);
}
