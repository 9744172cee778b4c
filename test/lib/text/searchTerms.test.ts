import { getSearchTerms } from "@/lib/text/searchTerms";

test.each([
  ["lowercases", "Rhode ISLAND", ["rhode", "island"]],
  ["removes composed accents", "Crèvecoeur", ["crevecoeur"]],
  ["removes decomposed accents", "Fle\u0300che", ["fleche"]],
  ["removes straight and curly apostrophes", "Amherst's Reeves’s", ["amhersts", "reevess"]],
  ["splits at hyphens and dashes", "blue-and–gold", ["blue", "and", "gold"]],
  ["splits at other punctuation", ' Barn, "big" (one) ', ["barn", "big", "one"]],
  ["spells gray as grey", "Gray Graylag", ["grey", "greylag"]],
  ["keeps digits", "Run #12", ["run", "12"]],
  ["keeps letters of other scripts", "Сарай 孵化器", ["сараи", "孵化器"]],
  ["returns no terms for punctuation alone", " -’… ", []],
])("%s", (_description, text, expectedTerms) => {
  expect(getSearchTerms(text)).toEqual(expectedTerms);
});
