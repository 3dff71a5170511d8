# Trade names, abbreviations, foreign names and dictation errors by commodity code.
# Published names and codes are recognized without an entry here.
WHEAT: wheat, milling wheat, feed wheat, soft wheat, bread wheat, matif wheat, winter wheat, spring wheat, wheat grain, ebm, srw, hrw, weizen, ble, trigo, tarwe, weat, wheet, whet, whaet, weet
CORN: corn, maize, feed corn, feed maize, grain maize, yellow corn, mais, maiz, maze, korn
OATS: oats, milling oats, feed oats, hafer, avoine, avena, otas, oaths
RICE: rice, paddy, paddy rice, rough rice, long grain rice, long grain, japonica, indica, reis, riz, arroz
SOYBEAN_MEAL: soybean meal, soymeal, soy meal, soya meal, soyameal, soyabean meal, soya bean meal, soy bean meal, soybeanmeal, bean meal, beanmeal, sbm, soy, soya, soja, soja meal, sojaschrot, hipro, hi pro, hipro soya, soy cake, soya cake, soybean cake, soy mill, soya mill, soybean mill, meal of soy, meal of soya, meal of soybean, soy schrot, soya flour, soy flour, flour of soya
RAPESEED: rapeseed, rape seed, rape, canola, canola seed, oilseed rape, oil seed rape, osr, colza, raps, rapseed, grape seed, rap seed
RAPESEED_MEAL: rapeseed meal, rape seed meal, rapemeal, rape meal, rapeseedmeal, canola meal, canolameal, colza meal, osr meal, rsm, rapsschrot, raps meal, rapeseed cake, rape cake, canola cake, rapeseed expeller, rapeseed extraction meal, meal of rapeseed, meal of rape, rapseed meal, rapeseed mill, rape seed mill, grape seed meal, rap seed meal, oilseed rape meal, rapeseed flour, colza flour
RAW_MILK: raw milk, milk, rawmilk, farmgate milk, farm gate milk, farmgate, farm milk, liquid milk, cow milk, fresh milk, milch, lait, leche
MOZZARELLA: mozzarella, mozzarella cheese, mozz, moz, mozza, mozzer, pizza cheese
GOUDA: gouda, gouda cheese, guda, gooda, gowda, goda
MILK_POWDER: milk powder, milkpowder, skimmed milk powder, skim milk powder, skimmed powder, skim powder, skim, whole milk powder, powdered milk, powder milk, dried milk, dry milk, nonfat dry milk, milk in powder, powder of milk, dairy powder, powder, smp, s m p, wmp, nfdm, nfdm powder, milk power, milchpulver
CREAM: cream, bulk cream, dairy cream, fresh cream, milk cream, sahne, creme
PORK: pork, pig, hog, lean hogs, pigmeat, pig meat, pork meat, meat of pig, swine, pig carcass, porc, porker
BEEF: beef, cattle, live cattle, beef cattle, beef meat, cow meat, young bulls, steers, heifers, bovine, beaf, bovine meat, meat of bovine, meat of cow
COCOA: cocoa, cacao, cocoa beans, cacao beans, coco, kakao, coacoa, coca
