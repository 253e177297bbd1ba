// Everything here is invented for the sample set.

const list = (text: string) => text.split('|');

const MEN = list('Aarav|Deepak|Farhan|Gurpreet|Imran|Joseph|Manoj|Naveen|Rahul|Sameer|Tenzin|Vikram');
const WOMEN = list('Ananya|Bhavna|Divya|Harini|Ishita|Kavya|Lakshmi|Meera|Neha|Pooja|Ritika|Sneha');
export const FIRST_NAMES = { men: MEN, women: WOMEN, coed: [...MEN, ...WOMEN] };
export const SURNAMES = list(
  'Bose|Das|Deshmukh|Fernandes|Gill|Gupta|Iyer|Joshi|Khan|Kulkarni|Menon|Nair|Patel|Rao|Reddy|Sharma',
);

export const PG_NAMES = list(
  'Aashray|Amber|Ashoka|Banyan|Blue Door|Champa|Green Leaf|Gulmohar|Jasmine|Kaveri|Lakeview|Lotus|Mango Tree|Marigold|Neem|Palm Grove|Parijat|Saffron|Sai Krupa|Scholar’s|Shanti|Sunrise|Tulsi|Vasant',
);
export const PG_KINDS = {
  men: list('Gents PG|Boys Hostel|Men’s PG|Residency'),
  women: list('Ladies PG|Girls Hostel|Women’s PG|Nivas'),
  coed: list('Co-living|House|Stays|Nest'),
};
export const STREETS = list('Main Road|2nd Cross|Station Road|College Road|Temple Street|Park Lane');

export const DISHES = {
  breakfast: list(
    'Poha, tea|Idli, sambar|Aloo paratha, curd|Upma, coffee|Dosa, chutney|Puri, bhaji|Bread, omelette',
  ),
  lunch: list(
    'Dal, rice, roti, sabzi|Rajma, rice, salad|Sambar rice, poriyal|Chole, roti, raita|Kadhi, rice, papad|Veg pulao, raita',
  ),
  dinner: list(
    'Roti, paneer, dal|Egg curry or mixed veg, rice|Khichdi, curd|Roti, bhindi, dal|Biryani, raita|Fried rice, gobi',
  ),
};

export const REVIEW_TEXTS: Record<number, string[]> = {
  2: list(
    'Water ran out most mornings and repairs took weeks.|Noisy at night, and the room was smaller than I expected.',
  ),
  3: list('Fine for the price. The menu repeats a lot.|Good location, but the Wi-Fi drops in the evening.'),
  4: list(
    'Clean rooms and a helpful warden. Dinner is better than lunch.|Close to the bus stop and felt safe coming back late.|कमरा साफ़ था और खाना घर जैसा।',
  ),
  5: list(
    'Felt like home. The owner fixed things the same day.|Quiet enough to study, with hot water all day.|',
  ),
};

/** Median monthly rent for 1, 2, 3 and 4 beds in a room. The first three are from public listings of 2025. */
export const MEDIAN_RENTS: Record<string, number[]> = {
  mumbai: [27_000, 15_000, 10_000, 8500],
  hyderabad: [20_000, 11_000, 8800, 7000],
  bengaluru: [15_750, 9500, 8000, 6500],
  delhi: [14_000, 9500, 8000, 6500],
  pune: [13_000, 7800, 7000, 5500],
  kolkata: [7800, 6000, 5500, 4500],
};
export const OTHER_CITY_RENTS = [10_000, 7000, 5800, 4800];

export const REPLY_TEXT = 'Thank you for telling us. I have spoken to the staff about it.';
export const SUPPORT_TEXT = 'Can I get one receipt for the whole year?';
