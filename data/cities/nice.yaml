id: nice
name: Nice
countryCode: FR
lat: 43.7000
lon: 7.2700
timeZone: Europe/Paris
summary: The capital of the Riviera pairs a long pebble beach with an Italianate old town, Matisse and Chagall, and mild winters.
signatureId: nice-promenade-des-anglais
roomPrices: { backpacker: 75, comfort: 160, luxury: 480 }
districts:
  - { name: Vieux Nice, lat: 43.6970, lon: 7.2765 }
  - { name: Carré d'Or, lat: 43.6965, lon: 7.2630 }
  - { name: Le Port, lat: 43.6990, lon: 7.2850 }
  - { name: Musiciens, lat: 43.7010, lon: 7.2600 }
  - { name: Libération, lat: 43.7100, lon: 7.2620 }
  - { name: Cimiez, lat: 43.7170, lon: 7.2740 }
attractions:
  - id: nice-promenade-des-anglais
    name: Promenade des Anglais
    category: viewpoints
    kind: street
    lat: 43.6945
    lon: 7.2600
    wide: true
    address: Promenade des Anglais
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      English winter visitors paid for the first path along this shore in the 1820s, to give work
      to the unemployed after a bad harvest. It now curves for seven kilometres round the Baie des
      Anges, a broad pavement shared by runners, skaters and strollers, with palms and traffic on
      the landward side. The best stretch runs from the pink dome of the Hôtel Negresco east to the
      old town.
    highlights:
      - The Hôtel Negresco
      - The blue chairs facing the sea
      - The Art Deco front of the Palais de la Méditerranée
    tips:
      - There is little shade, so walk early or at sunset in summer.
    wikidata: Q1849491
  - id: nice-old-town
    name: Old Town
    localName: Vieux-Nice
    category: neighbourhoods
    kind: street
    lat: 43.6972
    lon: 7.2765
    wide: true
    address: Place Rossetti and Rue Droite
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Nice was ruled by the House of Savoy until 1860, and its old quarter looks Italian: tall
      ochre houses, green shutters, washing overhead and lanes too narrow for the sun. Street signs
      are in the Niçard dialect as well as French. Baroque churches hide behind plain corners, and
      between the souvenir shops are butchers, fresh pasta makers and counters selling socca, a
      peppery chickpea pancake eaten hot.
    highlights:
      - Sainte-Réparate Cathedral
      - Ice cream on Place Rossetti
      - Socca from a wood oven
    tips:
      - Mornings are best for food shops; many close for a long lunch.
    wikidata: Q3558059
  - id: nice-castle-hill
    name: Castle Hill
    localName: Colline du Château
    category: viewpoints
    kind: hill
    lat: 43.6955
    lon: 7.2798
    wide: true
    address: Montée Lesage, from Quai des États-Unis
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Apr-Sep Mo-Su 08:30-20:00; Oct-Mar Mo-Su 08:30-18:00'
    stepFree: partial
    description: >-
      There is no castle, for Louis XIV had it blown up in 1706. The rock between the old town and
      the port is now a shady park about ninety metres above the sea, with an artificial waterfall,
      a playground and the foundations of the first cathedral. Terraces on the west side look over
      the tiled roofs and along the whole bay; those on the east look down on the yachts.
    highlights:
      - The view from the Bellanda Tower
      - The waterfall
      - The view over Port Lympia
    tips:
      - A free lift usually runs from Rue des Ponchettes, beside the steps.
    wikidata: Q2970127
  - id: nice-cours-saleya
    name: Cours Saleya Market
    localName: Marché du Cours Saleya
    aliases: [Cours Saleya]
    category: food
    kind: market
    lat: 43.6956
    lon: 7.2752
    address: Cours Saleya
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Tu-Su 06:00-13:30'
    stepFree: full
    description: >-
      Striped awnings fill this long square, one row of houses back from the sea, every morning but
      Monday. Cut flowers are at the western end, followed by courgette blossoms, olives, Menton
      lemons, candied fruit and lavender. Snack on socca or pissaladière, the local onion tart, as
      you go. Matisse lived for years in the yellow house that closes the far end. By evening
      restaurant tables have replaced the stalls.
    highlights:
      - The flower stalls
      - Pissaladière and pan bagnat
      - The Baroque Chapelle de la Miséricorde
    tips:
      - On Monday an antiques market takes over; flower sellers stay into the afternoon on most other days.
  - id: nice-place-massena
    name: Place Masséna
    category: architecture
    kind: square
    lat: 43.6975
    lon: 7.2703
    address: Place Masséna
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Red arcaded buildings and a black and white chequered pavement mark the point where the old
      town meets the new. Trams glide across, past a fountain with a seven-metre marble Apollo and
      seven resin figures by Jaume Plensa, perched on poles, which glow in changing colours at
      night. The Promenade du Paillon, a long garden over the buried river, leads off it with water
      jets for children to run through.
    highlights:
      - The Fontaine du Soleil
      - The water mirror on the Promenade du Paillon
    tips:
      - Grandstands and barriers fill the square during February's carnival.
  - id: nice-matisse-museum
    name: Matisse Museum
    localName: Musée Matisse
    category: museums
    kind: gallery
    lat: 43.7194
    lon: 7.2761
    address: '164 Avenue des Arènes de Cimiez'
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 12
    hours: 'Apr-Oct Mo,We-Su 10:00-18:00; Nov-Mar Mo,We-Su 10:00-17:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.musee-matisse-nice.org
    description: >-
      Henri Matisse came to Nice in 1917 and stayed in and around it until his death in 1954. The
      collection that he and his heirs gave the city is kept in a red seventeenth-century villa
      among the olive trees of Cimiez. It has few of the famous canvases, but follows his whole
      career through drawings, bronzes and paper cut-outs, alongside the chairs and vases that
      appear in his pictures.
    highlights:
      - The large cut-out Flowers and Fruits
      - Studies for the chapel at Vence
    tips:
      - Take the bus up the hill, and check for closures between exhibitions.
    wikidata: Q1563354
  - id: nice-chagall-museum
    name: Marc Chagall National Museum
    localName: Musée national Marc Chagall
    aliases: [Musée Marc Chagall]
    category: museums
    kind: gallery
    lat: 43.7092
    lon: 7.2695
    address: Avenue Docteur Ménard
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 10
    hours: 'May-Oct Mo,We-Su 10:00-13:00,14:30-18:00; Nov-Apr Mo,We-Su 10:00-13:00,14:30-17:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://musees-nationaux-alpesmaritimes.fr
    description: >-
      Chagall helped to plan this low stone building, opened in 1973, for his seventeen large
      paintings on the Old Testament. Twelve scenes from Genesis and Exodus hang in the main hall
      in deep blues, greens and yellows, and five in red, on the Song of Songs, have a room of
      their own. He also made a mosaic above a pool and the blue windows of the concert hall.
    highlights:
      - The Song of Songs room
      - The Creation windows
    tips:
      - The galleries usually close for lunch, though the garden stays open.
    wikidata: Q3329265
  - id: nice-russian-cathedral
    name: St Nicholas Russian Cathedral
    localName: Cathédrale Saint-Nicolas
    category: architecture
    kind: church
    lat: 43.7038
    lon: 7.2539
    address: Avenue Nicolas II
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Mo-Sa 10:00-13:00,14:00-17:30; Su 12:00-17:30'
    stepFree: none
    website: https://www.sobor.fr
    description: >-
      So many Russian aristocrats wintered in Nice that Tsar Nicholas II helped to pay for a
      cathedral, finished in 1912. Its green onion domes, pink brick and coloured tiles rise from a
      lawn among blocks of flats west of the station. The inside is smaller than you expect, and
      dominated by a gilded icon screen. A chapel behind marks where the heir to the Russian throne
      died in 1865.
    highlights:
      - The tiled domes
      - The iconostasis
    tips:
      - Cover shoulders and knees; sightseeing pauses during services.
  - id: nice-cimiez-monastery
    name: Cimiez Monastery and Gardens
    localName: Monastère de Cimiez
    category: nature
    kind: garden
    lat: 43.7200
    lon: 7.2790
    address: Place Jean-Paul II, Cimiez
    visitMinutes: 50
    popularity: 2
    paid: false
    hours: 'Mo-Su 09:00-18:00'
    stepFree: partial
    description: >-
      Franciscans have lived on this hill since the sixteenth century, and their former kitchen
      garden is now a terrace of roses, pergolas and citrus trees looking down the Paillon valley
      to the sea. The church has altarpieces by the Niçois painter Louis Bréa, and Matisse and Dufy
      are buried in the cemetery. Across the olive grove are the remains of a small Roman
      amphitheatre and the Matisse Museum.
  - id: nice-massena-museum
    name: Masséna Museum
    localName: Musée Masséna
    aliases: [Villa Masséna]
    category: museums
    kind: palace
    lat: 43.6955
    lon: 7.2589
    address: '65 Rue de France'
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 10
    hours: 'May-Oct Mo,We-Su 10:00-18:00; Nov-Apr Mo,We-Su 10:00-17:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    description: >-
      A grandson of Napoleon's Marshal Masséna built this white winter villa beside the Promenade
      around 1900. The ground floor keeps its Empire-style reception rooms, all marble and gilt.
      Upstairs, posters, paintings and costumes tell how a small Savoyard port became the resort of
      Europe's royalty. The palm garden, next to the Negresco, is free to enter and holds the
      memorial to those killed on 14 July 2016.
    wikidata: Q3329270
  - id: nice-port-lympia
    name: Port Lympia and Rue Bonaparte
    localName: Le Port
    category: nightlife
    kind: bars
    lat: 43.6995
    lon: 7.2830
    wide: true
    address: Rue Bonaparte and Place du Pin
    visitMinutes: 105
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-00:30'
    evening: true
    stepFree: full
    description: >-
      The harbour behind Castle Hill was dug in the eighteenth century and is framed by red and
      ochre arcades, with painted wooden fishing boats moored beside the yachts. A few streets
      inland, Rue Bonaparte and Place du Pin are where the people of Nice go for an apéritif. The
      wine bars and terraces are gay-friendly and relaxed, and less rowdy than the pubs of the old
      town.
    highlights:
      - The terraces of Place du Pin
      - Place Garibaldi lit up
    tips:
      - Tram 2 runs to Garibaldi and Port Lympia.
  - id: nice-liberation-market
    name: Libération Market
    localName: Marché de la Libération
    category: food
    kind: market
    lat: 43.7098
    lon: 7.2625
    wide: true
    address: Avenue Malausséna and Place du Général de Gaulle
    visitMinutes: 50
    popularity: 2
    paid: false
    hours: 'Tu-Su 07:00-12:30'
    stepFree: full
    description: >-
      North of the railway station, stalls line the tram tracks for the market where residents do
      their real shopping. Growers from the hills behind the city bring chard, tomatoes, figs and
      goat's cheese, and the fishmongers have their own corner. Prices are lower than on Cours
      Saleya, and nobody sells souvenirs. The ornate front of the old Gare du Sud overlooks it, and
      the surrounding cafés are good for an early lunch.
  - id: nice-ponchettes-beach
    name: Ponchettes Beach
    localName: Plage des Ponchettes
    category: beaches
    kind: beach
    lat: 43.6945
    lon: 7.2760
    wide: true
    address: Quai des États-Unis
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The public beach in front of the old town is the handiest in Nice, a minute through the
      arches from the market and sheltered at one end by Castle Hill. Like the rest of the bay it
      is made of smooth grey pebbles, which keep the water a startling milky blue. The bottom
      shelves steeply, so you are swimming within a few steps. Locals bring picnics down at sunset.
    highlights:
      - A morning swim below Castle Hill
      - Sunset along the bay
    tips:
      - Bring water shoes and a thick mat, and watch children when there are waves.
  - id: nice-coco-beach
    name: Coco Beach and La Réserve
    category: beaches
    kind: beach
    lat: 43.6905
    lon: 7.2925
    wide: true
    address: Avenue Jean Lorrain
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Beyond the port the pebbles give way to rock. La Réserve is a small shingle cove beside an
      old diving platform, and a little further on steps lead down to Coco Beach, where people
      spread towels on ledges and climb into deep, clear water. It is the best snorkelling in town,
      but suits only confident swimmers on a calm day. A coastal path continues towards Cap de
      Nice.
  - id: nice-villefranche-beach
    name: Villefranche-sur-Mer Beach
    localName: Plage des Marinières
    category: beaches
    kind: beach
    lat: 43.7068
    lon: 7.3180
    wide: true
    address: Promenade des Marinières, Villefranche-sur-Mer
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Less than ten minutes east of Nice by train, this narrow beach curves round the head of a
      deep, sheltered bay. The ground is coarse sand and fine grit, much kinder to bare feet than
      the stones in town, and it slopes gently enough for children. Afterwards, walk along to the
      orange and yellow waterfront of Villefranche, which has a fishermen's chapel decorated by
      Jean Cocteau.
    highlights:
      - Calm water facing Cap Ferrat
      - The vaulted Rue Obscure in the old town
    tips:
      - Steps lead down from the station; arrive before 11:00 in July and August.
  - id: nice-eze
    name: Èze Village and Exotic Garden
    localName: Jardin exotique d'Èze
    aliases: [Jardin exotique]
    category: viewpoints
    kind: hill
    lat: 43.7281
    lon: 7.3611
    address: Rue du Château, Èze
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Su 09:00-18:30; Nov-Mar Mo-Su 09:00-16:30; Dec 25 off'
    stepFree: none
    website: https://www.jardinexotique-eze.fr
    description: >-
      The stone houses of Èze wind round a crag more than 400 metres above the sea, between Nice
      and Monaco. Its stepped lanes are given over to galleries and hotels and can be jammed by
      midday. Keep climbing to the ruined castle at the top, now planted with cacti and agaves, for
      a view along the coast over Cap Ferrat. The village is free; the ticket is for this garden.
    highlights:
      - The view from the castle ruins
      - The fourteenth-century gateway
    tips:
      - Take the bus to Èze Village; the railway station is a steep hour's walk below.
    wikidata: Q3162606
  - id: nice-villa-ephrussi
    name: Villa Ephrussi de Rothschild
    category: architecture
    kind: garden
    lat: 43.6967
    lon: 7.3285
    address: '1 Avenue Ephrussi de Rothschild, Saint-Jean-Cap-Ferrat'
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 18
    hours: 'Feb-Oct Mo-Su 10:00-18:00; Nov-Jan Mo-Fr 14:00-18:00; Nov-Jan Sa,Su 10:00-18:00'
    stepFree: partial
    website: https://www.villa-ephrussi.com
    description: >-
      Béatrice de Rothschild built this pink villa on the neck of Cap Ferrat between 1907 and 1912,
      and filled it with Sèvres porcelain, tapestries and eighteenth-century furniture. The gardens
      are the greater attraction. The main one is shaped like the deck of a liner, with sea on both
      sides and fountains that play to music, and paths lead off through Spanish, Florentine,
      Japanese and rose gardens.
    highlights:
      - The musical fountains
      - The view from the Temple of Love
    tips:
      - Bus 15 from Nice stops nearby; the roses are best in May.
    wikidata: Q2452513
