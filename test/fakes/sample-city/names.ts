import { toSqlList } from './sql';

function toWordList(words: string): string {
  return toSqlList(words.trim().split(/\s+/));
}

const PLANTS = toWordList(`
  SORREL YARROW TAMARACK LARKSPUR BRAMBLE TEASEL FOXGLOVE SASSAFRAS BULRUSH COMFREY HAREBELL TUPELO
  CHICORY BURDOCK MALLOW SUMAC TRILLIUM LUPINE VERVAIN SEDGE HYSSOP BORAGE CATTAIL MILKWEED
  HACKBERRY PAWPAW BLUESTEM SNOWDROP LOVAGE TANSY CAMPION SPEEDWELL BETONY GENTIAN CHERVIL MEDLAR
  HORNBEAM ROWAN SALSIFY FENNEL MULLEIN BINDWEED CLOUDBERRY WOODRUFFE SAMPHIRE BILBERRY NETTLE`);
const LANDFORMS = toSqlList(['', ' HILL', ' GLEN', ' RIDGE', ' GROVE', ' MEADOW', ' BROOK', ' POINT']);
const STREET_TYPES = toWordList('STREET AVENUE PLACE ROAD COURT LANE TERRACE');

const FIRST_NAMES = toWordList(`
  ADA BORIS CARMEN DEV ELENA FELIX GRETA HUGO INES JONAH KIRA LEON MIRA NOEL OLGA PAVEL QUINN ROSA SAUL TESSA
  UMAR VERA WADE XENIA YUSUF ZORA ANTON BIANCA CYRUS DALIA EMIL FARAH GIDEON HANA IVO JUNE KOFI LENA MILO NADIA OMAR`);
const SURNAME_STARTS = toWordList(`
  VAL BREN COR DAL ESK FEN GAR HOL ISK JOR KEL LOM MAR NOR OST PEL QUAR RUD SEL TOR ULV WEX ZAN`);
const SURNAME_ENDS = toWordList(`
  ANDRIK BRISK CASTRE DOVAN ESKAR FORTHE GRAVEN HAVIK IMORE KESSEL LUNDY MIREK NOVAR OWICK PRELL QUIST
  RIDAN STAVE TREVIN URIAN VESKO WYND YARRO ZELLI THORNE`);

/** 47 plants times 7 street types. Higher indexes add a landform to the name. */
export const SHORT_STREET_NAME_COUNT = 47 * 7;

/** Invented names. The list lengths are coprime, so consecutive indexes go through every combination. */
export const NAME_MACRO_SQL = `
  CREATE MACRO get_cyclic_item(items, item_index) AS items[1 + item_index % len(items)];
  CREATE MACRO get_plant_name(name_index) AS get_cyclic_item(${PLANTS}, name_index);
  CREATE MACRO get_locality_name(name_index) AS
    get_plant_name(name_index) || get_cyclic_item(${LANDFORMS}, name_index // ${SHORT_STREET_NAME_COUNT});
  CREATE MACRO get_street_name(name_index) AS
    get_locality_name(name_index) || ' ' || get_cyclic_item(${STREET_TYPES}, name_index);
  CREATE MACRO get_first_name(name_index) AS get_cyclic_item(${FIRST_NAMES}, name_index);
  CREATE MACRO get_last_name(name_index) AS
    get_cyclic_item(${SURNAME_STARTS}, name_index) || get_cyclic_item(${SURNAME_ENDS}, name_index);
`;

/** The number of distinct pairs of a first and a last name. */
export const PERSON_NAME_COUNT = 41 * 23 * 25;
