id: krakow
name: Kraków
countryCode: PL
lat: 50.0614
lon: 19.9372
timeZone: Europe/Warsaw
summary: Poland's old royal capital has a vast medieval square, a castle above the Vistula and a Jewish quarter that is both a memorial and the place to go out.
signatureId: krakow-wawel-castle
roomPrices: { backpacker: 190, comfort: 420, luxury: 1100 }
districts:
  - { name: Old Town, lat: 50.0620, lon: 19.9380 }
  - { name: Kazimierz, lat: 50.0515, lon: 19.9450 }
  - { name: Podgórze, lat: 50.0440, lon: 19.9510 }
  - { name: Kleparz, lat: 50.0685, lon: 19.9400 }
  - { name: Piasek, lat: 50.0650, lon: 19.9280 }
  - { name: Stradom, lat: 50.0545, lon: 19.9405 }
attractions:
  - id: krakow-main-square
    name: Main Market Square
    localName: Rynek Główny
    category: architecture
    kind: square
    lat: 50.0613
    lon: 19.9378
    address: Rynek Główny
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Laid out in 1257 after the Mongols had burnt the town, the Rynek measures 200 metres a side
      and is among the largest medieval squares in Europe. The Cloth Hall runs down the middle,
      with a lone town hall tower on one side and the tiny church of St Adalbert in a corner.
      Flower sellers, horse carriages and café terraces keep it busy from breakfast until midnight.
    highlights:
      - The hourly trumpet call from St Mary's
      - The giant bronze head by the Town Hall Tower
    tips:
      - Buy an obwarzanek, the local bread ring, from one of the blue carts.
  - id: krakow-wawel-castle
    name: Wawel Castle
    localName: Zamek Królewski na Wawelu
    category: history
    kind: castle
    lat: 50.0544
    lon: 19.9366
    address: Wawel 5
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 95
    hours: 'Tu-Su 09:00-17:00; Mo 10:00-16:00; Jan 01,Nov 01,Nov 11,Dec 24,Dec 25 off'
    stepFree: partial
    website: https://wawel.krakow.pl
    description: >-
      Polish kings ruled from this limestone hill for five centuries, and in the 1500s had Italians
      rebuild their palace around a three-tiered arcaded courtyard. The state rooms are hung with
      Sigismund Augustus's Flemish tapestries, and the treasury keeps the coronation sword. The
      grounds and courtyard are free. Down by the river a bronze dragon breathes real fire outside
      its cave every few minutes.
    highlights:
      - The arcaded courtyard
      - The carved heads in the Envoys' Room ceiling
      - The Ottoman tents
    tips:
      - Each exhibition has its own timed ticket; book the castle floors first.
      - Only a small part opens on Mondays.
    wikidata: Q18820
  - id: krakow-wawel-cathedral
    name: Wawel Cathedral
    localName: Katedra Wawelska
    category: history
    kind: church
    lat: 50.0546
    lon: 19.9354
    address: Wawel 3
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 25
    hours: 'Apr-Oct Mo-Sa 09:00-17:00; Nov-Mar Mo-Sa 09:00-16:00; Apr-Oct Su 12:30-17:00; Nov-Mar Su 12:30-16:00'
    stepFree: none
    website: https://www.katedra-wawelska.pl
    description: >-
      Nearly all of Poland's monarchs were crowned in this crowded Gothic church, and most are
      buried in it, along with national poets and heroes. Chapels of every period cling to its
      sides, one under a dome of real gold. The ticket includes the crypts and a squeeze up through
      the tower's timbers to the Sigismund Bell, cast in 1520 and rung only on great occasions.
    highlights:
      - The Sigismund Chapel
      - The silver shrine of St Stanislaus
      - The Sigismund Bell
    tips:
      - Tickets are separate from the castle's and sold opposite the entrance.
  - id: krakow-st-marys-basilica
    name: St Mary's Basilica
    localName: Bazylika Mariacka
    category: architecture
    kind: church
    lat: 50.0617
    lon: 19.9393
    address: Plac Mariacki 5
    visitMinutes: 40
    popularity: 5
    paid: true
    price: 20
    hours: 'Mo-Sa 11:30-18:00; Su 14:00-18:00'
    stepFree: partial
    website: https://mariacki.com
    description: >-
      Behind two mismatched brick towers is an interior painted red and gold beneath a blue, starry
      vault. Its treasure is the limewood altarpiece that Veit Stoss finished in 1489, thirteen
      metres high, with apostles larger than life. Every hour a trumpeter plays from the taller
      tower and breaks off mid-phrase, in memory, the story goes, of a watchman shot by a Tatar
      arrow.
    highlights:
      - The Veit Stoss altarpiece
      - Jan Matejko's wall paintings
    tips:
      - The altarpiece is opened shortly before noon.
      - Sightseers use the south door; the front one is for prayer.
  - id: krakow-cloth-hall
    name: Cloth Hall
    localName: Sukiennice
    category: shopping
    kind: market
    lat: 50.0617
    lon: 19.9374
    address: Rynek Główny 1-3
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-19:00'
    stepFree: full
    description: >-
      Merchants have traded in the middle of the square since the fourteenth century, and the
      present hall, with its parapet of grinning masks, dates from a Renaissance rebuilding. Wooden
      booths along the lamplit central passage sell Baltic amber, carved boxes, chess sets and
      sheepskin slippers. Upstairs, on a separate ticket, is a gallery of enormous
      nineteenth-century Polish paintings and a café terrace.
    highlights:
      - The town crests along the vault
      - The terrace facing St Mary's
    tips:
      - Ask for a certificate when buying amber.
    wikidata: Q1072350
  - id: krakow-rynek-underground
    name: Rynek Underground
    localName: Podziemia Rynku
    category: museums
    kind: ruins
    lat: 50.0620
    lon: 19.9378
    address: Rynek Główny 1
    visitMinutes: 80
    popularity: 3
    paid: true
    price: 45
    hours: 'Mo,We,Th 10:00-19:00; Tu 10:00-14:00; Fr,Sa 10:00-20:00; Su 10:00-19:00'
    stepFree: full
    website: https://muzeumkrakowa.pl
    description: >-
      A dig that began in 2005 found so much beneath the market square that the hole was roofed
      over and made a museum. Glass walkways, four metres down, cross medieval paving, merchants'
      stalls and the remains of the settlement that the Mongols burnt. Projections and touch
      screens explain Kraków's trade in salt, lead and cloth. It is dark and warm, and good on a
      wet day.
    highlights:
      - The reconstructed graves of suspected vampires
      - The city model under the glass fountain
    tips:
      - Entry is timed and often sells out; it closes on one Monday each month.
  - id: krakow-kazimierz
    name: Kazimierz
    aliases:
      - Jewish Quarter
    category: neighbourhoods
    kind: synagogue
    lat: 50.0520
    lon: 19.9480
    wide: true
    address: Ulica Szeroka
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Once a separate town, Kazimierz was a centre of Jewish life for five hundred years, until the
      Germans emptied it in 1941. Seven synagogues survive within a few streets, among them the
      fortress-like Old Synagogue and the small Remuh with its Renaissance cemetery. After decades
      of neglect the quarter has filled with cafés, galleries and antique shops, though plenty of
      walls are still peeling.
    highlights:
      - Szeroka Street
      - The Remuh cemetery's wall of broken gravestones
      - Corpus Christi Basilica in the Christian half
    tips:
      - Synagogues charge small fees, and the active ones close to visitors on Saturdays.
  - id: krakow-schindlers-factory
    name: Schindler's Factory
    localName: Fabryka Emalia Oskara Schindlera
    category: museums
    kind: museum
    lat: 50.0474
    lon: 19.9617
    address: Lipowa 4
    visitMinutes: 110
    popularity: 4
    paid: true
    price: 60
    hours: 'Mo 10:00-14:00; Tu-Su 09:00-19:00'
    stepFree: full
    website: https://muzeumkrakowa.pl
    description: >-
      The offices of the enamel works where Oskar Schindler protected more than a thousand Jews now
      tell the story of all Kraków under German occupation. You walk through staged streets, a
      tram, a cramped ghetto flat and the gravel of the Płaszów camp, surrounded by documents and
      recorded voices. Schindler himself takes up only a couple of rooms, which surprises those who
      come because of the film.
    highlights:
      - Schindler's office and the wall of enamel pots
      - The filmed accounts of his workers
    tips:
      - Book well ahead and bring identification; it closes on the first Tuesday of each month.
  - id: krakow-ghetto-heroes-square
    name: Ghetto Heroes Square
    localName: Plac Bohaterów Getta
    category: history
    kind: monument
    lat: 50.0468
    lon: 19.9543
    address: Plac Bohaterów Getta
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Rows of oversized empty metal chairs stand on the square from which the Jews of the Kraków
      ghetto were deported, recalling the furniture left lying here afterwards. On the corner is
      the Eagle Pharmacy, whose Polish owner, Tadeusz Pankiewicz, chose to stay inside the ghetto
      and passed on medicine and messages. A piece of the wall, shaped like a row of gravestones,
      survives on Lwowska Street.
    highlights:
      - The chair memorial
      - The Eagle Pharmacy museum
    tips:
      - It lies on the walk from Kazimierz to Schindler's Factory.
  - id: krakow-wieliczka-salt-mine
    name: Wieliczka Salt Mine
    localName: Kopalnia Soli Wieliczka
    category: history
    kind: cave
    lat: 49.9831
    lon: 20.0557
    address: Daniłowicza 10, Wieliczka
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 155
    hours: 'Apr-Oct Mo-Su 08:00-18:00; Nov-Mar Mo-Su 09:00-17:00; Jan 01,Nov 01,Dec 24,Dec 25 off'
    stepFree: none
    website: https://www.wieliczka-saltmine.com
    description: >-
      Salt was dug here for seven hundred years, and the miners carved chapels and statues in the
      caverns that they left. The guided route starts down 380 wooden steps and winds for about
      three kilometres past green brine lakes and timbered chambers, reaching 135 metres below
      ground. Its climax is a full-size church in which the altar, floor and chandeliers are all
      salt. A lift brings you back up.
    highlights:
      - St Kinga's Chapel
      - The Last Supper carved in salt
    tips:
      - Book an English tour ahead, and take the train to Wieliczka Rynek-Kopalnia.
      - There are about 800 steps in all, and it is 17 degrees all year.
  - id: krakow-czartoryski-museum
    name: Czartoryski Museum
    localName: Muzeum Książąt Czartoryskich
    category: museums
    kind: gallery
    lat: 50.0646
    lon: 19.9400
    address: Pijarska 15
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 65
    hours: 'Tu-Su 10:00-18:00'
    stepFree: full
    website: https://mnk.pl
    description: >-
      Princess Izabela Czartoryska started collecting in order to preserve the memory of a Poland
      that had been wiped off the map. Her family's palace holds royal keepsakes, hussars' armour
      and Ottoman trophies from the relief of Vienna, as well as a stormy Rembrandt landscape.
      Everyone comes, though, for Leonardo's Lady with an Ermine, which hangs in a darkened room
      and can be seen at close range.
    highlights:
      - Leonardo's Lady with an Ermine
      - Rembrandt's Landscape with the Good Samaritan
    tips:
      - Book a timed ticket, and go early to see the Leonardo in peace.
    wikidata: Q1450630
  - id: krakow-barbican
    name: Barbican and St Florian's Gate
    localName: Barbakan
    category: history
    kind: gate
    lat: 50.0655
    lon: 19.9416
    address: Basztowa
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 20
    hours: 'Apr-Oct Tu-Su 10:30-18:00'
    stepFree: none
    website: https://muzeumkrakowa.pl
    description: >-
      This round brick outwork, with seven turrets and 130 loopholes, was built in about 1498 for
      fear of an Ottoman attack. Together with St Florian's Gate behind it and a short run of wall,
      it is all that was spared when the defences were pulled down. The ticket lets you walk the
      galleries of both. Royal processions began here, heading down Floriańska Street towards
      Wawel.
    highlights:
      - The Barbican's upper gallery
      - St Mary's seen through the gate
    tips:
      - The interior closes in winter, but the outside is the best of it.
  - id: krakow-planty
    name: Planty Park
    localName: Planty
    category: nature
    kind: park
    lat: 50.0600
    lon: 19.9328
    wide: true
    address: Around the Old Town
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      When the city walls came down in the early nineteenth century, the moat was filled and
      planted, leaving a green belt four kilometres long around the Old Town. The full loop takes
      about an hour under chestnuts and limes, passing the university, the Słowacki Theatre and the
      foot of Wawel. Low stone markers trace the vanished towers, and there is always a free bench.
    highlights:
      - The western stretch beside the university
      - The pond near the Barbican
    tips:
      - Cyclists share the main path, so keep to one side.
  - id: krakow-collegium-maius
    name: Collegium Maius
    category: history
    kind: building
    lat: 50.0617
    lon: 19.9337
    address: Jagiellońska 15
    visitMinutes: 45
    popularity: 3
    paid: true
    price: 20
    hours: 'Mo-Fr 10:00-16:00; Sa 10:00-14:00'
    stepFree: none
    website: https://maius.uj.edu.pl
    description: >-
      The oldest building of the Jagiellonian University surrounds a fifteenth-century brick
      courtyard with arcades and a well. Copernicus studied in Kraków in the 1490s, and the museum
      upstairs has astronomical instruments of his time, along with the professors' dining room, a
      panelled ceremonial hall and one of the first globes to show America. The courtyard alone is
      free and worth the detour.
    highlights:
      - The Jagiellonian Globe
      - The courtyard's musical clock
    tips:
      - Part of the day is for guided tours only, so check the times.
  - id: krakow-stary-kleparz
    name: Stary Kleparz Market
    localName: Stary Kleparz
    category: food
    kind: market
    lat: 50.0673
    lon: 19.9410
    address: Rynek Kleparski 20
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Fr 07:00-18:00; Sa 07:00-15:00'
    stepFree: full
    website: https://starykleparz.com
    description: >-
      There has been a market just north of the city gate since the fourteenth century, and it is
      still where the centre does its shopping. Under low roofs, village women sell curd cheese,
      eggs and forest mushrooms beside barrels of pickled cucumbers and strings of sausage. Newer
      counters offer coffee, wine and lunch. Summer brings heaps of strawberries and bilberries at
      very low prices.
    highlights:
      - Smoked oscypek cheese from the Tatras
      - Cucumbers from the barrel
    tips:
      - Go in the morning with small notes.
  - id: krakow-plac-nowy
    name: Plac Nowy
    category: food
    kind: market
    lat: 50.0517
    lon: 19.9447
    address: Plac Nowy, Kazimierz
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-24:00'
    stepFree: full
    description: >-
      The round brick building in the middle of this scruffy square was once a kosher poultry
      slaughterhouse. Its hatches now serve Kraków's best-known zapiekanka, half a long baguette
      toasted with mushrooms and cheese and striped with ketchup, a snack left over from communist
      times. One is a meal. The surrounding stalls sell vegetables on weekdays, antiques on
      Saturdays and second-hand clothes on Sundays.
    highlights:
      - A classic zapiekanka with chives
      - The Saturday junk market
    tips:
      - The hatches stay open late, and the longest queue is usually a fair guide.
  - id: krakow-kazimierz-bars
    name: Kazimierz Bars
    category: nightlife
    kind: bars
    lat: 50.0521
    lon: 19.9452
    wide: true
    address: Estery and Józefa streets
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Stag parties mostly stay in the Old Town's cellars, and residents drink here instead. The
      local style was set in the 1990s by bars such as Alchemia and Singer: candles, cracked
      mirrors, lace cloths and old sewing machines for tables. Craft beer pubs and hidden gardens
      have since filled the gaps between them. Everything is within five minutes' walk, and
      weekends run almost until dawn.
    highlights:
      - Cherry or quince vodka
      - Cellar concerts at Alchemia
    tips:
      - Drinking in the street is illegal and fined.
  - id: krakow-krakus-mound
    name: Krakus Mound
    localName: Kopiec Krakusa
    category: viewpoints
    kind: hill
    lat: 50.0380
    lon: 19.9584
    address: Franciszka Maryewskiego, Podgórze
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Nobody knows who heaped up this sixteen-metre grassy cone, though legend makes it the grave
      of the city's founder, King Krak. A path spirals to the top for a free view of Wawel and the
      Old Town spires, and students bring blankets at sunset. On the other side you look down into
      the overgrown Liban quarry, where the camp scenes of Schindler's List were filmed.
    wikidata: Q722446
